import { callApi } from './client';
import type { Schemas } from './types';

export type Account = Schemas['Account'];

export const accountKeys = { current: ['account'] as const };

export function formatAuthorization(token: string): string {
  return `Bearer ${token}`;
}

export function sendSignInCode(body: Schemas['SignInCodeRequest']) {
  return callApi('post', '/auth/code', { body });
}

export function signInWithCode(body: Schemas['CodeSignIn']) {
  return callApi('post', '/auth/verify', { body });
}

export function signInWithPassword(body: Schemas['PasswordSignIn']) {
  return callApi('post', '/auth/password', { body });
}

export function revokeToken(token: string) {
  const headers = { Authorization: formatAuthorization(token) };
  return callApi('post', '/auth/signout', { headers });
}

export function fetchAccount(signal: AbortSignal) {
  return callApi('get', '/me', { signal });
}

export function updateAccount(body: Schemas['AccountUpdate']) {
  return callApi('patch', '/me', { body });
}

export function sendEmailChangeCodes(newEmail: string) {
  return callApi('post', '/me/email/code', { body: { newEmail } });
}

export function changeEmail(body: Schemas['EmailChange']) {
  return callApi('put', '/me/email', { body });
}

export function sendPasswordChangeCode() {
  return callApi('post', '/me/password/code', {});
}

export function changePassword(body: Schemas['PasswordChange']) {
  return callApi('put', '/me/password', { body });
}

export function sendAccountDeletionCode() {
  return callApi('post', '/me/deletion/code', {});
}

export function confirmAccountDeletion(body: Schemas['AccountDeletion']) {
  return callApi('delete', '/me', { body });
}
