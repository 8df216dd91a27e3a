import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';

import type { Account } from '@/api/accounts';
import { useNotificationPreferences } from '@/hooks/accounts/useNotificationPreferences';

import { SettingsSection } from './SettingsSection';
import { SwitchRow } from './SwitchRow';

const KINDS = [
  { kind: 'dm', icon: MessageCircle },
  { kind: 'comments', icon: MessageSquareText },
  { kind: 'likes', icon: Heart },
  { kind: 'system', icon: PencilLine },
] as const;

export function NotificationsSection({ account }: { account: Account }) {
  const { t } = useTranslation();
  const { preferences, changePreferences } = useNotificationPreferences(account);
  return (
    <SettingsSection title={t('accounts.settings.notifications')}>
      {KINDS.map(({ kind, icon }) => (
        <SwitchRow
          key={kind}
          label={t(`accounts.settings.notify.${kind}`)}
          icon={icon}
          value={preferences[kind]}
          onChange={(isEnabled) => changePreferences({ [kind]: isEnabled })}
        />
      ))}
    </SettingsSection>
  );
}
