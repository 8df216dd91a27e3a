import { create } from 'zustand';

export type SignInReason =
  | 'like'
  | 'save'
  | 'comment'
  | 'create'
  | 'edit'
  | 'message'
  | 'report'
  | 'block'
  | 'account'
  | 'expired';

export type SignInListener = (isSignedIn: boolean) => void;

interface SignInState {
  reason: SignInReason;
  listeners: SignInListener[];
}

/** Why the sign-in screen is open, and what waits for it to close. */
export const useSignInStore = create<SignInState>()(() => ({ reason: 'account', listeners: [] }));

export function notifySignInListeners(isSignedIn: boolean): void {
  const { listeners } = useSignInStore.getState();
  useSignInStore.setState({ listeners: [] });
  for (const listener of listeners) listener(isSignedIn);
}
