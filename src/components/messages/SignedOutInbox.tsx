import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { StateMessage } from '@/components/ui/StateMessage';
import { requireAccount } from '@/hooks/accounts/requireAccount';

export function SignedOutInbox() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('messages.title')} />
      <StateMessage
        icon={MessagesSquare}
        title={t('messages.signedOutTitle')}
        message={t('messages.signedOutMessage')}
        action={{ label: t('messages.signIn'), onPress: () => requireAccount('message', () => {}) }}
      />
    </Screen>
  );
}
