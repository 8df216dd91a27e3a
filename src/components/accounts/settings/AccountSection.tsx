import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import type { Account } from '@/api/accounts';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatters } from '@/hooks/common/useFormatters';

import { DisclosureRow } from './DisclosureRow';
import { SettingsSection } from './SettingsSection';

export function AccountSection({ account }: { account: Account }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  return (
    <SettingsSection title={t('accounts.settings.account')}>
      <DisclosureRow
        label={t('accounts.signIn.email')}
        icon={Mail}
        description={account.email}
        onPress={() => navigation.navigate('ChangeEmail')}
      />
      <DisclosureRow
        label={t('accounts.signIn.password')}
        icon={KeyRound}
        value={t(`accounts.settings.${account.hasPassword ? 'passwordSet' : 'passwordNotSet'}`)}
        onPress={() => navigation.navigate('ChangePassword')}
      />
      {account.hasActiveMembership && account.memberUntil && (
        <ListRow
          role="none"
          disabled
          label={t('accounts.settings.membership')}
          icon={Sparkles}
          value={t('accounts.settings.memberUntil', {
            date: formatDate(account.memberUntil, { dateStyle: 'medium' }),
          })}
        />
      )}
      <DisclosureRow
        label={t('accounts.settings.blockedUsers')}
        icon={Ban}
        onPress={() => navigation.navigate('BlockedUsers')}
      />
      {account.role === 'moderator' && (
        <DisclosureRow
          label={t('accounts.settings.moderationQueue')}
          icon={ShieldCheck}
          onPress={() => navigation.navigate('Moderation')}
        />
      )}
    </SettingsSection>
  );
}
