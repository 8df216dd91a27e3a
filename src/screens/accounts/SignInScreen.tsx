import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { CodeStep } from '@/components/accounts/signIn/CodeStep';
import { DisplayNameStep } from '@/components/accounts/signIn/DisplayNameStep';
import { EmailStep } from '@/components/accounts/signIn/EmailStep';
import { PasswordStep } from '@/components/accounts/signIn/PasswordStep';
import { SignInLayout } from '@/components/accounts/signIn/SignInLayout';
import { useSignInCompletion } from '@/hooks/accounts/useSignInCompletion';
import { useAccountStore } from '@/stores/accountStore';
import { useSignInStore } from '@/stores/signInStore';

type Step = 'email' | 'code' | 'password' | 'displayName';

export function SignInScreen() {
  const { t } = useTranslation();
  const reason = t(`accounts.reasons.${useSignInStore((state) => state.reason)}`);
  const { startSession, closeSignIn } = useSignInCompletion();
  const [step, setStep] = useState<Step>('email');
  const [email, setEmail] = useState(() => useAccountStore.getState().expiredAccount?.email ?? '');

  function showStep(nextStep: Step, enteredEmail: string): void {
    setEmail(enteredEmail);
    setStep(nextStep);
  }

  async function completeSignIn(result: Schemas['SignInResult']): Promise<void> {
    await startSession(result);
    if (result.isNewUser) setStep('displayName');
    else closeSignIn();
  }

  return (
    <SignInLayout onClose={closeSignIn}>
      {step === 'email' && (
        <EmailStep
          reason={reason}
          initialEmail={email}
          onCodeSent={(enteredEmail) => showStep('code', enteredEmail)}
          onSwitchToPassword={(enteredEmail) => showStep('password', enteredEmail)}
        />
      )}
      {step === 'code' && (
        <CodeStep
          email={email}
          onSignedIn={completeSignIn}
          onChangeEmail={() => setStep('email')}
        />
      )}
      {step === 'password' && (
        <PasswordStep
          reason={reason}
          initialEmail={email}
          onSignedIn={completeSignIn}
          onSwitchToCode={(enteredEmail) => showStep('email', enteredEmail)}
        />
      )}
      {step === 'displayName' && <DisplayNameStep onSaved={closeSignIn} />}
    </SignInLayout>
  );
}
