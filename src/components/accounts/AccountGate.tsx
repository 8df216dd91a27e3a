import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Account } from '@/api/accounts';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useAccountStore } from '@/stores/accountStore';

import { SignInPrompt } from './SignInPrompt';

/** Renders a screen that needs an account. It stays mounted after a 401, so no text is lost. */
export function AccountGate({ children }: { children: (account: Account) => ReactElement }) {
  const { t } = useTranslation();
  const account = useAccountStore((state) => state.account ?? state.expiredAccount);
  if (account) return children(account);
  return (
    <Screen>
      <ScreenHeader />
      <SignInPrompt
        title={t('accounts.settings.signedOutTitle')}
        message={t('accounts.settings.signedOutMessage')}
      />
    </Screen>
  );
}
