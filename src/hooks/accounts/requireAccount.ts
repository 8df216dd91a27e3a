import { navigationRef } from '@/navigation/RootStack';
import { useAccountStore } from '@/stores/accountStore';
import { useSignInStore, type SignInListener, type SignInReason } from '@/stores/signInStore';

/** Opens the sign-in screen. `listener` is called once that screen has closed. */
export function openSignIn(reason: SignInReason, listener?: SignInListener): void {
  useSignInStore.setState(({ listeners }) => ({
    reason,
    listeners: listener ? [...listeners, listener] : listeners,
  }));
  if (navigationRef.isReady()) {
    navigationRef.navigate('SignIn');
    return;
  }
  // A stored token can be refused while the app is still starting.
  const removeListener = navigationRef.addListener('ready', () => {
    removeListener();
    navigationRef.navigate('SignIn');
  });
}

/** Runs `action` now for a signed-in user. A visitor signs in first, and is told `reason`. */
export function requireAccount(reason: SignInReason, action: () => void): void {
  if (useAccountStore.getState().account) action();
  else openSignIn(reason, (isSignedIn) => isSignedIn && action());
}
