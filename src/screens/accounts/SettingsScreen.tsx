import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import Info from 'lucide-react-native/icons/info';
import LogIn from 'lucide-react-native/icons/log-in';
import { useTranslation } from 'react-i18next';

import { AccountSection } from '@/components/accounts/settings/AccountSection';
import { DisclosureRow } from '@/components/accounts/settings/DisclosureRow';
import { NotificationsSection } from '@/components/accounts/settings/NotificationsSection';
import { PreferencesSection } from '@/components/accounts/settings/PreferencesSection';
import { SettingsPage } from '@/components/accounts/settings/SettingsPage';
import { SettingsSection } from '@/components/accounts/settings/SettingsSection';
import { SignOutSection } from '@/components/accounts/settings/SignOutSection';
import { Text } from '@/components/ui/Text';
import { openSignIn } from '@/hooks/accounts/requireAccount';
import { useAccount } from '@/hooks/accounts/useAccount';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  return (
    <SettingsPage title={t('accounts.settings.title')}>
      {account ? (
        <AccountSection account={account} />
      ) : (
        <SettingsSection title={t('accounts.settings.account')}>
          <DisclosureRow
            label={t('accounts.signIn.action')}
            icon={LogIn}
            onPress={() => openSignIn('account')}
          />
        </SettingsSection>
      )}
      <PreferencesSection />
      {account && <NotificationsSection account={account} />}
      <SettingsSection title={t('accounts.settings.about')}>
        <DisclosureRow
          label={t('accounts.settings.credits')}
          icon={Info}
          onPress={() => navigation.navigate('Credits')}
        />
      </SettingsSection>
      {account && <SignOutSection />}
      <Text variant="secondary" color="textMuted" className="mt-3 text-center">
        {t('accounts.settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </SettingsPage>
  );
}
