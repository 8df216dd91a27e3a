import { createAccount, signInAs } from '@dev/testing/factories/accounts';
import { createApiError, createNetworkError, FakeApi } from '@dev/testing/FakeApi';
import { pressButton } from '@dev/testing/interactions';
import { getCurrentRoute, renderApp } from '@dev/testing/renderApp';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { requireAccount } from '@/hooks/accounts/requireAccount';
import { navigationRef } from '@/navigation/RootStack';
import { useAccountStore } from '@/stores/accountStore';
import { readStoredSession } from '@/stores/sessionStorage';

const account = createAccount();

function createSignInApi(signedInAccount = account, isNewUser = false) {
  const api = new FakeApi();
  const sendCode = api.on('post', '/auth/code', () => undefined);
  const verifyCode = api.on('post', '/auth/verify', () => ({
    token: 'new-token',
    user: signedInAccount,
    isNewUser,
  }));
  return { api, sendCode, verifyCode };
}

async function openGate(api: FakeApi) {
  const action = jest.fn();
  const app = await renderApp({ api, tab: 'Profile' });
  act(() => requireAccount('like', action));
  return { action, ...app };
}

async function requestCode(email = account.email) {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  await pressButton('Send code');
}

async function findFirstCodeCell() {
  return (await screen.findAllByLabelText('Six-digit code'))[0]!;
}

async function signInWithCode(code = '123456') {
  await requestCode();
  fireEvent.changeText(await findFirstCodeCell(), code);
}

describe('the sign-in gate', () => {
  it('says why it opened, and runs the action once after sign-in', async () => {
    const { action } = await openGate(createSignInApi().api);
    expect(screen.getByText(/Sign in to like this photo/)).toBeOnTheScreen();

    await signInWithCode();

    await waitFor(() => expect(action).toHaveBeenCalledTimes(1));
    expect(getCurrentRoute()?.name).toBe('Profile');
  });

  it('forgets the action when it is closed', async () => {
    const { action } = await openGate(createSignInApi().api);
    await pressButton('Close');

    await pressButton('Sign in');
    await signInWithCode();

    await screen.findByRole('button', { name: 'Edit profile' });
    expect(action).not.toHaveBeenCalled();
  });

  it('asks a new user for a display name before the action', async () => {
    const { api } = createSignInApi(account, true);
    api.on('patch', '/me', ({ body }) => ({ ...account, displayName: body.displayName ?? '' }));
    const { action } = await openGate(api);
    await signInWithCode();
    fireEvent.changeText(await screen.findByLabelText('Display name'), ' Nora ');
    expect(action).not.toHaveBeenCalled();

    await pressButton('Continue');

    expect(await screen.findByRole('heading', { name: 'Nora' })).toBeOnTheScreen();
    expect(action).toHaveBeenCalledTimes(1);
  });

  it('accepts a password', async () => {
    const api = new FakeApi();
    api.on('post', '/auth/password', () => ({ token: 'token', user: account, isNewUser: false }));
    const { action } = await openGate(api);
    fireEvent.changeText(screen.getByLabelText('Email'), account.email);
    await pressButton('Use a password instead');
    fireEvent.changeText(screen.getByLabelText('Password'), 'golden hour');

    await pressButton('Sign in');

    await waitFor(() => expect(action).toHaveBeenCalledTimes(1));
  });

  it('stores the token encrypted', async () => {
    const { services } = await openGate(createSignInApi().api);

    await signInWithCode();

    await waitFor(async () =>
      expect(await readStoredSession(services.keyStore)).toEqual({ token: 'new-token', account }),
    );
    expect(atob((await AsyncStorage.getItem('standpoint.session'))!)).not.toContain('new-token');
  });
});

describe('code entry', () => {
  it('refuses an invalid address without a request', async () => {
    const { api, sendCode } = createSignInApi();
    await openGate(api);

    await requestCode('mika@example');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter a valid email address.');
    expect(sendCode).not.toHaveBeenCalled();
  });

  it('submits a pasted code that has a space and full-width digits', async () => {
    const { api, verifyCode } = createSignInApi();
    const { action } = await openGate(api);

    await signInWithCode('１２３ 456');

    await waitFor(() => expect(action).toHaveBeenCalled());
    expect(verifyCode.mock.calls[0]?.[0].body.code).toBe('123456');
  });

  it.each([
    ['wrong', createApiError(422, 'wrong_code', { code: 'wrong_code' }), /isn’t right/],
    ['expired', createApiError(422, 'expired_code', { code: 'expired_code' }), /has expired/],
    ['unreachable', createNetworkError(), /Can’t reach Standpoint/],
  ])('shows %s inline and stays signed out', async (_, error, expectedMessage) => {
    const { api, verifyCode } = createSignInApi();
    verifyCode.mockRejectedValue(error);
    await openGate(api);

    await signInWithCode();

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
    expect(useAccountStore.getState().token).toBeNull();
  });

  it('offers a new code once the countdown has ended', async () => {
    const { api, sendCode } = createSignInApi();
    await openGate(api);
    await requestCode();
    await screen.findByText(/Send a new code in \d+ s/);
    const readClock = Date.now;
    const clock = jest.spyOn(Date, 'now').mockImplementation(() => readClock() + 30_000);

    await pressButton('Send a new code');

    await screen.findByText(/Send a new code in \d+ s/);
    clock.mockRestore();
    expect(sendCode).toHaveBeenCalledTimes(2);
  });
});

describe('a refused token', () => {
  async function saveBioWithError(api: FakeApi, error: Error) {
    const updateAccount = api.on('patch', '/me', () => ({ ...account, bio: 'Trains' }));
    updateAccount.mockRejectedValueOnce(error);
    signInAs(account);
    await renderApp({ api, tab: 'Profile' });
    await pressButton('Edit profile');
    fireEvent.changeText(screen.getByLabelText('Bio'), 'Trains');
    await pressButton('Save changes');
    return updateAccount;
  }

  it('opens sign-in and then repeats the write', async () => {
    await saveBioWithError(createSignInApi().api, createApiError(401, 'unauthenticated'));
    await screen.findByText(/Your session has ended/);

    await signInWithCode();

    expect(await screen.findByText('Trains')).toBeOnTheScreen();
    expect(getCurrentRoute()?.name).toBe('Profile');
  });

  it('drops the write and its form when another user signs in', async () => {
    const { api } = createSignInApi(createAccount({ displayName: 'Tom B.' }));
    const updateAccount = await saveBioWithError(api, createApiError(401, 'unauthenticated'));

    await signInWithCode();

    await screen.findByRole('heading', { name: 'Tom B.' });
    expect(navigationRef.getRootState()?.routes).toMatchObject([{ name: 'Tabs' }]);
    expect(updateAccount).toHaveBeenCalledTimes(1);
  });

  it('opens sign-in at startup', async () => {
    const api = new FakeApi();
    api.on('get', '/me', () => Promise.reject(createApiError(401, 'unauthenticated')));
    signInAs(account);

    await renderApp({ api, tab: 'Profile' });

    expect(await screen.findByLabelText('Email')).toHaveDisplayValue(account.email);
  });

  it('is not assumed after a network error', async () => {
    await saveBioWithError(new FakeApi(), createNetworkError());

    expect(await screen.findByRole('alert')).toHaveTextContent(/Can’t reach Standpoint/);
    expect(useAccountStore.getState().account).toEqual(account);
  });
});
