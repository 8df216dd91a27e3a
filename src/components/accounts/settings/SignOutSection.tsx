import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useSignOut } from '@/hooks/accounts/useSignOut';
import { requestConfirmation } from '@/stores/feedbackStore';

import { DisclosureRow } from './DisclosureRow';
import { SettingsSection } from './SettingsSection';

export function SignOutSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { signOut } = useSignOut();

  function confirmSignOut(): void {
    requestConfirmation({
      title: t('accounts.settings.signOutTitle'),
      message: t('accounts.settings.signOutMessage'),
      confirmLabel: t('accounts.settings.signOut'),
      onConfirm: signOut,
    });
  }

  return (
    <SettingsSection>
      <ListRow label={t('accounts.settings.signOut')} icon={LogOut} onPress={confirmSignOut} />
      <DisclosureRow
        label={t('accounts.deleteAccount.title')}
        icon={Trash}
        isDestructive
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </SettingsSection>
  );
}
