import { createAccount, signInAs } from '@dev/testing/factories/accounts';
import {
  createMessage,
  createNotification,
  createThread,
  THREAD_ID,
} from '@dev/testing/factories/messages';
import { createCommentDetail } from '@dev/testing/factories/social';
import { createWork } from '@dev/testing/factories/works';
import { createApiError, createPage, FakeApi } from '@dev/testing/FakeApi';
import { createFakeServices } from '@dev/testing/fakeServices';
import { getLatestSocket } from '@dev/testing/mocks/socketClient';
import { getCurrentRoute, renderApp } from '@dev/testing/renderApp';
import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { commentKeys } from '@/api/comments';
import { useAccountStore } from '@/stores/accountStore';

const account = createAccount();
const pushEvent = { kind: 'follow_dm', threadId: THREAD_ID, senderName: 'Mika K.', text: 'Hello' };

function createApi() {
  const api = new FakeApi();
  api.on('get', '/threads', () => createPage([createThread({ unreadCount: 2 })]));
  api.on('get', '/threads/{thread_id}', () => createThread());
  api.on('get', '/threads/{thread_id}/messages', () => createPage([createMessage(1)]));
  return api;
}

async function renderInbox(api = createApi()) {
  signInAs(account);
  const app = await renderApp({ api, route: { name: 'Inbox' } });
  await screen.findByRole('button', { name: /^Mika K\./ });
  return { ...app, socket: getLatestSocket() };
}

afterEach(() => act(() => focusManager.setFocused(undefined)));

describe('inbox', () => {
  it('opens a thread from its row', async () => {
    const { user } = await renderInbox();

    await user.press(screen.getByRole('button', { name: /^Mika K\., 2 unread, Hello/ }));

    expect(await screen.findByText('Message 1')).toBeOnTheScreen();
  });

  it('asks a visitor to sign in', async () => {
    await renderApp({ api: createApi(), route: { name: 'Inbox' } });

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('updates the header badge on a socket event', async () => {
    const api = createApi();
    api.on('get', '/unread-counts', () => ({ messages: 1, system: 0, interactions: 0 }));
    signInAs(account);
    await renderApp({ api, tab: 'Profile' });
    await screen.findByRole('button', { name: 'Messages, 1 unread' });
    api.on('get', '/unread-counts', () => ({ messages: 1, system: 1, interactions: 1 }));

    await act(async () => getLatestSocket().receiveEvent('notification:new', { kind: 'like' }));

    expect(await screen.findByRole('button', { name: 'Messages, 3 unread' })).toBeOnTheScreen();
  });

  it('marks the shown notifications read', async () => {
    const api = createApi();
    const notification = createNotification();
    api.on('get', '/notifications', () => createPage([notification]));
    const markRead = api.on('post', '/notifications/read', () => {});
    const { user } = await renderInbox(api);

    await user.press(screen.getByRole('tab', { name: 'Notifications' }));

    const body = { category: 'interactions', until: notification.createdAt };
    await waitFor(() => expect(markRead).toHaveBeenCalledWith(expect.objectContaining({ body })));
  });

  it.each([
    ['work_liked', 'work', 'Mika K. liked your work', 'WorkDetail'],
    ['content_saved', 'collection', 'Mika K. saved your collection', 'CollectionDetail'],
    ['comment_added', 'dynamic', 'Mika K. commented on your post', 'DynamicDetail'],
    ['comment_replied', 'spot', 'Mika K. replied to your comment', 'SpotDetail'],
    ['spot_edited', 'spot', 'Mika K. edited your spot', 'SpotHistory'],
  ] as const)('leads from %s to its target', async (code, targetType, text, expectedRoute) => {
    const api = createApi();
    api.on('get', '/notifications', () => createPage([createNotification({ code, targetType })]));
    const { user } = await renderInbox(api);
    await user.press(screen.getByRole('tab', { name: 'Notifications' }));

    await user.press(await screen.findByText(text));

    expect(getCurrentRoute()).toMatchObject({
      name: expectedRoute,
      params: { [`${targetType}Id`]: 'target-1' },
    });
  });

  it('shows a comment that is newer than the cached copy of its target', async () => {
    const api = createApi();
    const notification = createNotification({ code: 'comment_added' });
    const comment = createCommentDetail();
    api.on('get', '/notifications', () => createPage([notification]));
    api.on('get', '/works/{work_id}', () => createWork({ id: 'target-1' }));
    api.on('get', '/comments', () => ({ ...createPage([comment]), commentCount: 1 }));
    const { user, queryClient } = await renderInbox(api);
    queryClient.setQueryData(commentKeys.list({ targetType: 'work', targetId: 'target-1' }), {
      pages: [{ ...createPage([]), commentCount: 0 }],
      pageParams: [undefined],
    });
    await user.press(screen.getByRole('tab', { name: 'Notifications' }));

    await user.press(await screen.findByText('Mika K. commented on your work'));

    expect(await screen.findByText(comment.body)).toBeOnTheScreen();
  });
});

describe('push', () => {
  it('announces a message in the background, and opens its thread', async () => {
    const { socket, services } = await renderInbox();
    act(() => focusManager.setFocused(false));

    await act(async () => socket.receiveEvent('notification:new', pushEvent));
    expect(services.push.listShownPushes()).toEqual([
      { threadId: THREAD_ID, title: 'Mika K.', body: 'Hello' },
    ]);
    act(() => services.push.openPush(THREAD_ID));

    expect(await screen.findByText('Message 1')).toBeOnTheScreen();
  });

  it('opens the thread from a cold start', async () => {
    const services = createFakeServices();
    services.push.openPush(THREAD_ID);
    signInAs(account);

    await renderApp({ api: createApi(), tab: 'Profile', services });

    expect(await screen.findByText('Message 1')).toBeOnTheScreen();
  });

  it('is withdrawn once another device has read the thread', async () => {
    const { socket, services } = await renderInbox();
    await act(async () => socket.receiveEvent('notification:new', pushEvent));

    const receipt = { threadId: THREAD_ID, readerId: account.id, sequence: 1 };
    await act(async () => socket.receiveEvent('message:read', receipt));

    expect(services.push.listShownPushes()).toEqual([]);
  });

  it('asks for permission in the inbox, not at launch', async () => {
    signInAs(account);
    const { user, services } = await renderApp({ api: createApi(), tab: 'Profile' });
    expect(services.push.register).not.toHaveBeenCalled();

    await user.press(await screen.findByRole('button', { name: 'Messages' }));

    expect(services.push.register).toHaveBeenCalled();
  });
});

describe('socket', () => {
  it('sends the token in a WebSocket handshake', async () => {
    const { socket } = await renderInbox();

    const { token } = useAccountStore.getState();
    expect(socket.options).toMatchObject({ transports: ['websocket'], auth: { token } });
  });

  it('signs out and withdraws pushes when its auth session is revoked', async () => {
    const api = createApi();
    const { socket, services } = await renderInbox(api);
    await act(async () => socket.receiveEvent('notification:new', pushEvent));
    api.on('get', '/threads', () => Promise.reject(createApiError(401, 'unauthenticated')));

    await act(async () => socket.refuseConnection('unauthenticated'));

    await waitFor(() => expect(useAccountStore.getState().token).toBeNull());
    expect(services.push.listShownPushes()).toEqual([]);
  });
});
