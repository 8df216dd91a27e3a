import { isAxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { formatAuthorization } from '@/api/accounts';
import { httpClient } from '@/api/client';
import { expireSession, useAccountStore } from '@/stores/accountStore';

import { openSignIn } from './requireAccount';

function addAuthorization(request: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
  const { token } = useAccountStore.getState();
  if (token) request.headers.Authorization = formatAuthorization(token);
  return request;
}

/** On a 401, opens sign-in and then repeats a write. Signing in refetches the reads. */
async function recoverFromUnauthorized(error: unknown): Promise<AxiosResponse> {
  if (!isAxiosError(error) || error.response?.status !== 401 || !error.config) throw error;
  const request = error.config;
  const sentAuthorization = request.headers.Authorization;
  const { token } = useAccountStore.getState();
  if (token && sentAuthorization === formatAuthorization(token)) {
    expireSession();
    openSignIn('expired');
  }

  const { account, expiredAccount } = useAccountStore.getState();
  const isFromEndedSession = account !== null || (sentAuthorization && !expiredAccount);
  if (request.method === 'get' || isFromEndedSession) throw error;
  const isSignedIn = await new Promise((resolve) =>
    openSignIn(expiredAccount ? 'expired' : 'account', resolve),
  );
  if (!isSignedIn) throw error;
  return httpClient.request(request);
}

/** Returns a function that removes the interceptors. */
export function installAuthInterceptors(): () => void {
  const { request, response } = httpClient.interceptors;
  const requestId = request.use(addAuthorization);
  const responseId = response.use(undefined, recoverFromUnauthorized);
  return () => {
    request.eject(requestId);
    response.eject(responseId);
  };
}
