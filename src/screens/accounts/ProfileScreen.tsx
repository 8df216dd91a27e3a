import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';

import { OwnProfile } from '@/components/accounts/profile/OwnProfile';
import { SignInPrompt } from '@/components/accounts/SignInPrompt';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { IconButton } from '@/components/ui/IconButton';
import { useAccount } from '@/hooks/accounts/useAccount';

export function ProfileScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.profile')}>
        <IconButton
          icon={Settings}
          label={t('accounts.settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </TabHeader>
      {account ? (
        <OwnProfile account={account} />
      ) : (
        <SignInPrompt
          title={t('accounts.profile.signedOutTitle')}
          message={t('accounts.profile.signedOutMessage')}
        />
      )}
    </Screen>
  );
}
