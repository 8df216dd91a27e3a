import { useTranslation } from 'react-i18next';

import { SignInPrompt } from '@/components/accounts/SignInPrompt';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';

export function SignedOutInbox() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('messages.title')} />
      <SignInPrompt title={t('messages.signedOutTitle')} message={t('messages.signedOutMessage')} />
    </Screen>
  );
}
