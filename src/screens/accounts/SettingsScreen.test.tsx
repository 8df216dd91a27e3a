import { createAccount, createUserProfile, signInAs } from '@dev/testing/factories/accounts';
import { createApiError, createPage, FakeApi } from '@dev/testing/FakeApi';
import { createMediaDetail, createPickedFile } from '@dev/testing/factories/media';
import { pressButton } from '@dev/testing/interactions';
import { getCurrentRoute, renderApp } from '@dev/testing/renderApp';
import { fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { Account } from '@/api/accounts';
import { useAccountStore } from '@/stores/accountStore';
import { setDraft, useDraftStore } from '@/stores/draftStore';
import { addRecentSearch, useRecentSearchStore } from '@/stores/recentSearchStore';
import { readStoredSession, writeStoredSession } from '@/stores/sessionStorage';

const user = userEvent.setup();

async function confirmDialog(title: string, buttonName: string) {
  const dialog = within(await screen.findByLabelText(title));
  await user.press(dialog.getByRole('button', { name: buttonName }));
}

async function enterCode(label: string, code: string) {
  fireEvent.changeText((await screen.findAllByLabelText(label))[0]!, code);
}

async function openSettings(api: FakeApi, account: Account = createAccount()) {
  signInAs(account);
  return renderApp({ api, route: { name: 'Settings' } });
}

describe('settings', () => {
  it.each([
    ['user', 0],
    ['moderator', 1],
  ] as const)('shows a %s %i moderation rows', async (role, expectedCount) => {
    await openSettings(new FakeApi(), createAccount({ role }));

    expect(screen.queryAllByText('Moderation queue')).toHaveLength(expectedCount);
  });

  it('saves one notification preference', async () => {
    const api = new FakeApi();
    const account = createAccount();
    const notifyPrefs = { ...account.notifyPrefs, likes: false };
    const updateAccount = api.on('patch', '/me', () => ({ ...account, notifyPrefs }));
    await openSettings(api, account);

    fireEvent(screen.getByLabelText('Likes and saves'), 'valueChange', false);

    await waitFor(() => expect(useAccountStore.getState().account).toMatchObject({ notifyPrefs }));
    expect(updateAccount.mock.calls[0]?.[0].body).toEqual({ notifyPrefs: { likes: false } });
  });

  it('reverts a notification preference that could not be saved', async () => {
    await openSettings(new FakeApi());

    fireEvent(screen.getByLabelText('Likes and saves'), 'valueChange', false);

    await screen.findByText(/Can’t reach Standpoint/);
    // `toBeChecked` does not recognise Android's host switch.
    const valueProp = Platform.OS === 'android' ? 'on' : 'value';
    await waitFor(() =>
      expect(screen.getByLabelText('Likes and saves')).toHaveProp(valueProp, true),
    );
  });

  it('changes the language of the app and of the account', async () => {
    const api = new FakeApi();
    const account = createAccount();
    const updateAccount = api.on('patch', '/me', () => account);
    await openSettings(api, account);
    await pressButton(/^Language/);

    await user.press(screen.getByRole('radio', { name: '日本語' }));

    expect(await screen.findByRole('heading', { name: '設定' })).toBeOnTheScreen();
    expect(updateAccount.mock.calls[0]?.[0].body).toEqual({ language: 'ja' });
  });

  it('shows a wrong email code beside its own field and keeps the other', async () => {
    const api = new FakeApi();
    api.on('post', '/me/email/code', () => undefined);
    const error = createApiError(422, 'wrong_code', { newEmailCode: 'wrong_code' });
    api.on('put', '/me/email', () => Promise.reject(error));
    await openSettings(api);
    await pressButton(/^Email/);
    fireEvent.changeText(screen.getByLabelText('New email'), 'new@example.com');
    await pressButton('Send codes');

    await enterCode('Code for your current email', '111111');
    await enterCode('Code for your new email', '222222');

    expect(await screen.findByRole('alert')).toHaveTextContent(/isn’t right/);
    expect(screen.getAllByDisplayValue('1')).toHaveLength(6);
    expect(screen.queryByDisplayValue('2')).toBeNull();
  });

  it('clears the token and the drafts at sign-out, also offline', async () => {
    const account = createAccount();
    const { services } = await openSettings(new FakeApi(), account);
    await writeStoredSession(services.keyStore, { token: 'token', account });
    setDraft(account.id, 'spot', { id: 'draft', values: { name: 'Secret cove' } });
    await pressButton('Sign out');

    await confirmDialog('Sign out?', 'Sign out');

    await screen.findByRole('button', { name: 'Sign in' });
    expect(await readStoredSession(services.keyStore)).toBeNull();
    expect(JSON.stringify(useDraftStore.getState())).not.toContain('Secret cove');
  });

  it('clears the recent searches at sign-out', async () => {
    await openSettings(new FakeApi());
    addRecentSearch('Secret cove');
    await pressButton('Sign out');

    await confirmDialog('Sign out?', 'Sign out');

    await screen.findByRole('button', { name: 'Sign in' });
    expect(useRecentSearchStore.getState().queries).toEqual([]);
  });

  it('deletes the account only after the code and the button', async () => {
    const api = new FakeApi();
    api.on('post', '/me/deletion/code', () => undefined);
    const deleteAccount = api.on('delete', '/me', () => undefined);
    await openSettings(api);
    await pressButton('Delete account');
    await pressButton('Send code');
    await enterCode('Six-digit code', '123456');

    await pressButton('Delete my account');

    await screen.findByRole('button', { name: 'Sign in' });
    expect(deleteAccount).toHaveBeenCalledTimes(1);
  });
});

describe('profiles', () => {
  async function openEditProfile(api: FakeApi, account = createAccount()) {
    signInAs(account);
    const app = await renderApp({ api, tab: 'Profile' });
    await pressButton('Edit profile');
    return app;
  }

  it('refuses a whitespace-only display name', async () => {
    await openEditProfile(new FakeApi());
    fireEvent.changeText(screen.getByLabelText('Display name'), '   ');

    await pressButton('Save changes');

    expect(await screen.findByRole('alert')).toHaveTextContent('This can’t be empty.');
  });

  it('asks before it discards an edit', async () => {
    await openEditProfile(new FakeApi());
    fireEvent.changeText(screen.getByLabelText('Bio'), 'Trains');
    await pressButton('Back');
    expect(getCurrentRoute()?.name).toBe('EditProfile');

    await confirmDialog('Discard your changes?', 'Discard');

    expect(getCurrentRoute()?.name).toBe('Profile');
  });

  it('saves an uploaded photo as the avatar', async () => {
    const api = new FakeApi();
    const account = createAccount();
    const media = createMediaDetail();
    api.on('post', '/media', () => media);
    const updateAccount = api.on('patch', '/me', () => account);
    const { services } = await openEditProfile(api, account);
    services.media.queuePickedFiles(createPickedFile());
    await pressButton('Add a photo');
    await screen.findByRole('button', { name: 'Remove photo' });

    await pressButton('Save changes');

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('Profile'));
    expect(updateAccount.mock.calls[0]?.[0].body.avatarMediaId).toBe(media.id);
  });

  it('replaces the tabs of a blocked user with Unblock', async () => {
    const api = new FakeApi();
    const profile = createUserProfile();
    const getProfile = api.on('get', '/users/{user_id}', () => profile);
    api.on('put', '/blocks/{user_id}', () => {
      getProfile.mockReturnValue({ ...profile, isBlocked: true });
    });
    signInAs();
    await renderApp({ api, route: { name: 'UserProfile', params: { userId: profile.id } } });
    await pressButton('More actions');
    await pressButton('Block');

    await confirmDialog('Block Ana S.?', 'Block');

    expect(await screen.findByRole('button', { name: 'Unblock' })).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).toBeNull();
  });

  it('removes an unblocked user from the list', async () => {
    const api = new FakeApi();
    const blockedUser = { ...createUserProfile(), blockedAt: '2026-01-01T00:00:00Z' };
    const listBlocks = api.on('get', '/blocks', () => createPage([blockedUser]));
    api.on('delete', '/blocks/{user_id}', () => {
      listBlocks.mockReturnValue(createPage([]));
    });
    await openSettings(api);
    await pressButton('Blocked users');

    await pressButton('Unblock Ana S.');

    expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
  });
});
