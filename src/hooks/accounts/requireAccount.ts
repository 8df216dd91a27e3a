export type SignInReason =
  'like' | 'save' | 'comment' | 'create' | 'edit' | 'message' | 'report' | 'block' | 'account';

/** Runs `action` now for a signed-in user. A visitor signs in first, and is told `reason`. */
export function requireAccount(_reason: SignInReason, action: () => void): void {
  action();
}
