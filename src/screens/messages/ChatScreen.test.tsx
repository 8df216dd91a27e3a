import { createAccount, signInAs } from '@dev/testing/factories/accounts';
import { createMessage, createThread, THREAD_ID } from '@dev/testing/factories/messages';
import { createNetworkError, createPage, FakeApi } from '@dev/testing/FakeApi';
import { getLatestSocket } from '@dev/testing/mocks/socketClient';
import { renderApp } from '@dev/testing/renderApp';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';

const account = createAccount();

/** A server with one thread. Tests change `server` as the peer would. */
function createServer(messageCount = 1) {
  const api = new FakeApi();
  const server = {
    api,
    thread: createThread(),
    messages: Array.from({ length: messageCount }, (_, index) => createMessage(index + 1)),
    markRead: api.on('post', '/threads/{thread_id}/read', ({ body }) => {
      server.thread = { ...server.thread, lastReadSequence: body.sequence };
    }),
    storeOwnMessage({ id, text }: Schemas['MessageCreate']) {
      const message = createMessage(server.messages.length + 1, { id, text, senderId: account.id });
      server.messages.push(message);
      return message;
    },
  };
  api.on('get', '/threads/{thread_id}', () => server.thread);
  api.on('get', '/threads/{thread_id}/messages', () => createPage([...server.messages].reverse()));
  return server;
}

async function renderChat(api: FakeApi) {
  signInAs(account);
  const app = await renderApp({ api, route: { name: 'Chat', params: { threadId: THREAD_ID } } });
  await screen.findByText(/^Message 1$|^Say hello/);
  async function sendText(text: string) {
    fireEvent.changeText(screen.getByLabelText('Write a message'), text);
    await app.user.press(screen.getByRole('button', { name: 'Send' }));
  }
  return { ...app, sendText, socket: getLatestSocket() };
}

function listShownTexts() {
  return screen.getAllByText(/^Message \d+$/).map((element) => element.props.children);
}

afterEach(() => act(() => focusManager.setFocused(undefined)));

describe('sending', () => {
  it('shows Sending until the socket acknowledges, then Sent', async () => {
    const server = createServer(0);
    const { sendText, socket } = await renderChat(server.api);
    let acknowledge = () => {};
    socket.emitWithAck.mockImplementation(
      (_, body) =>
        new Promise((resolve) => {
          acknowledge = () => resolve({ data: server.storeOwnMessage(body) });
        }),
    );
    await act(async () => socket.acceptConnection());

    await sendText('See you at six');
    expect(await screen.findByText('Sending')).toBeOnTheScreen();
    await act(async () => acknowledge());

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
    expect(screen.getAllByText('See you at six')).toHaveLength(1);
  });

  it('resends a failed message under the same id', async () => {
    const server = createServer();
    const post = server.api.on('post', '/threads/{thread_id}/messages', ({ body }) =>
      server.storeOwnMessage(body),
    );
    post.mockRejectedValueOnce(createNetworkError());
    const { sendText, user } = await renderChat(server.api);
    await sendText('See you at six');

    await user.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
    const [firstId, secondId] = post.mock.calls.map(([request]) => request.body.id);
    expect(secondId).toBe(firstId);
  });

  it('retries by HTTP after an acknowledgement timed out', async () => {
    const server = createServer(0);
    server.api.on('post', '/threads/{thread_id}/messages', ({ body }) =>
      server.storeOwnMessage(body),
    );
    const { sendText, socket, user } = await renderChat(server.api);
    socket.emitWithAck.mockRejectedValue(new Error('operation has timed out'));
    await act(async () => socket.acceptConnection());
    await sendText('See you at six');

    await user.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
  });

  it('shows a message once when only its acknowledgement was lost', async () => {
    const server = createServer();
    server.api.on('post', '/threads/{thread_id}/messages', ({ body }) => {
      server.storeOwnMessage(body);
      throw createNetworkError();
    });
    const { sendText, socket } = await renderChat(server.api);
    await sendText('See you at six');
    await screen.findByText('Not sent');

    await act(async () => socket.acceptConnection());

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
    expect(screen.getAllByText('See you at six')).toHaveLength(1);
  });

  it('deletes a failed message after confirmation', async () => {
    const { sendText, user } = await renderChat(createServer().api);
    await sendText('See you at six');

    await user.press(await screen.findByRole('button', { name: 'Delete' }));
    const dialog = within(screen.getByLabelText('Delete this message?'));
    await user.press(dialog.getByRole('button', { name: 'Delete' }));

    expect(screen.queryByText('See you at six', { includeHiddenElements: true })).toBeNull();
  });

  it('keeps a text over the limit, and does not send it', async () => {
    const { sendText } = await renderChat(createServer().api);

    await sendText('a'.repeat(2001));

    expect(screen.getByText('Use at most 2,000 characters.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('a'.repeat(2001));
  });

  it('has no composer for a deleted account', async () => {
    const server = createServer();
    server.thread = createThread({ peer: null, canSend: false });

    await renderChat(server.api);

    expect(screen.getByRole('heading', { name: 'Deleted account' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Write a message')).toBeNull();
  });
});

describe('receiving', () => {
  it('shows a new message and marks it read', async () => {
    const server = createServer();
    const { socket } = await renderChat(server.api);

    await act(async () => socket.receiveEvent('message:new', createMessage(2)));

    expect(await screen.findByText('Message 2')).toBeOnTheScreen();
    await waitFor(() => expect(server.thread.lastReadSequence).toBe(2));
  });

  it('leaves a message unread in the background', async () => {
    const server = createServer(0);
    const { socket } = await renderChat(server.api);
    act(() => focusManager.setFocused(false));

    await act(async () => socket.receiveEvent('message:new', createMessage(1)));

    await screen.findByText('Message 1');
    expect(server.markRead).not.toHaveBeenCalled();
  });

  it.each([
    ['a reconnect', 'connect', undefined],
    ['a gap in the sequence', 'message:new', createMessage(3)],
  ])('fetches missed messages in order after %s', async (_, eventName, payload) => {
    const server = createServer();
    const { socket } = await renderChat(server.api);
    server.messages.push(createMessage(2), createMessage(3));

    await act(async () => socket.receiveEvent(eventName, payload));

    await waitFor(() => expect(listShownTexts()).toEqual(['Message 3', 'Message 2', 'Message 1']));
  });

  it('shows Read after the peer’s receipt', async () => {
    const server = createServer();
    server.storeOwnMessage({ id: 'own-1', text: 'See you at six' });
    const { socket } = await renderChat(server.api);
    server.thread = { ...server.thread, peerLastReadSequence: 2 };

    await act(async () => socket.receiveEvent('message:read', { threadId: THREAD_ID }));

    expect(await screen.findByText('Read')).toBeOnTheScreen();
  });

  it('shows no push for the chat on screen', async () => {
    const { socket, services } = await renderChat(createServer().api);
    const event = { kind: 'follow_dm', threadId: THREAD_ID, senderName: 'Mika K.', text: 'Hi' };

    await act(async () => socket.receiveEvent('notification:new', event));

    expect(services.push.listShownPushes()).toEqual([]);
  });

  it('loads an older page at the top of the list', async () => {
    const { api } = createServer();
    api.on('get', '/threads/{thread_id}/messages', ({ query }) =>
      query.cursor ? createPage([createMessage(1)]) : createPage([createMessage(2)], 'older'),
    );
    signInAs(account);
    await renderApp({ api, route: { name: 'Chat', params: { threadId: THREAD_ID } } });

    fireEvent(await screen.findByText('Message 2'), 'endReached');

    await waitFor(() => expect(listShownTexts()).toEqual(['Message 2', 'Message 1']));
  });
});
