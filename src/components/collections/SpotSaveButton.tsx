import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { requireAccount } from '@/hooks/accounts/requireAccount';
import { useSave } from '@/hooks/reactions/useReaction';

import { CollectionPicker } from './CollectionPicker';

/** The Save button of Spot detail, which opens the collection picker. */
export function SpotSaveButton({ spot }: { spot: Schemas['SpotSummary'] }) {
  const { t } = useTranslation();
  const { isActive } = useSave('spot', spot);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={t(isActive ? 'social.reactions.saved' : 'social.reactions.save')}
        icon={isActive ? BookmarkCheck : Bookmark}
        variant="secondary"
        onPress={() => requireAccount('save', () => setIsOpen(true))}
      />
      {isOpen && <CollectionPicker itemKind="spot" item={spot} onClose={() => setIsOpen(false)} />}
    </>
  );
}
