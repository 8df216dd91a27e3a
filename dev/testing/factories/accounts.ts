import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/api/types';
import { useAccountStore } from '@/stores/accountStore';

export function createAccount(overrides: Partial<Schemas['Account']> = {}): Schemas['Account'] {
  return {
    id: randomUUID(),
    email: 'mika@example.com',
    displayName: 'Mika K.',
    avatarUrl: null,
    bio: '',
    role: 'user',
    hasActiveMembership: false,
    isMember: false,
    memberUntil: null,
    hasPassword: false,
    language: 'en',
    notifyPrefs: { dm: true, comments: true, likes: true, system: true },
    createdAt: '2026-01-01T00:00:00Z',
    ...overrides,
  };
}

export function createUserProfile(
  overrides: Partial<Schemas['UserProfile']> = {},
): Schemas['UserProfile'] {
  return {
    id: randomUUID(),
    displayName: 'Ana S.',
    avatarUrl: null,
    bio: '',
    role: 'user',
    hasActiveMembership: false,
    createdAt: '2026-01-01T00:00:00Z',
    spotCount: 0,
    workCount: 0,
    collectionCount: 0,
    isBlocked: false,
    ...overrides,
  };
}

/** Call before `renderApp`. */
export function signInAs(account = createAccount()): Schemas['Account'] {
  useAccountStore.setState({ token: `token-${account.id}`, account });
  return account;
}
