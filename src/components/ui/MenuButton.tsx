import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type MenuAction } from './ActionSheet';
import { IconButton, type IconButtonVariant } from './IconButton';

interface MenuButtonProps {
  title: string;
  actions: MenuAction[];
  variant?: IconButtonVariant;
}

export function MenuButton({ title, actions, variant }: MenuButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (actions.length === 0) return null;
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('common.moreActions')}
        variant={variant}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ActionSheet title={title} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}
