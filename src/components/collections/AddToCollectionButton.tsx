import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { requireAccount } from '@/hooks/accounts/requireAccount';

import { CollectionPicker } from './CollectionPicker';

export function AddToCollectionButton({ work }: { work: Schemas['WorkSummary'] }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('social.picker.addToCollection')}
        className="h-11 w-11 items-center justify-center"
        onPress={() => requireAccount('save', () => setIsOpen(true))}
      >
        <Icon icon={FolderPlus} size={22} />
      </Touchable>
      {isOpen && <CollectionPicker itemKind="work" item={work} onClose={() => setIsOpen(false)} />}
    </>
  );
}
