import { io, type Socket } from 'socket.io-client';

import { API_URL } from '@/config/environment';

import { ApiError, NETWORK_ERROR_CODE } from './ApiError';
import { postMessage, postThreadRead } from './messages';
import type { Schemas } from './types';

const ACK_TIMEOUT_MS = 10_000;
const RECONNECT_DELAY_MS = 5_000;

type Message = Schemas['MessageDetail'];
type Acknowledgement<Data> = { data: Data } | { error: Schemas['ErrorBody'] };

interface ReadReceipt {
  threadId: string;
  readerId: string;
  sequence: number;
}

type NotificationEvent =
  | { kind: 'follow_dm'; threadId: string; senderName: string; text: string | null }
  | { kind: Exclude<Schemas['NotificationKind'], 'follow_dm'>; id: string };

interface SocketListeners {
  onConnect: () => void;
  onUnauthenticated: () => void;
  onMessage: (message: Message) => void;
  onRead: (receipt: ReadReceipt) => void;
  onNotification: (event: NotificationEvent) => void;
}

let currentSocket: Socket | null = null;

/** Socket payloads carry URLs relative to the API's address. */
function resolveImageUrls(message: Message): Message {
  if (!message.image) return message;
  const image = {
    ...message.image,
    url: API_URL + message.image.url,
    cardUrl: API_URL + message.image.cardUrl,
    thumbnailUrl: API_URL + message.image.thumbnailUrl,
  };
  return { ...message, image, imageUrl: image.url };
}

/** Connects, and reconnects with backoff, until the returned function is called. */
export function openMessageSocket(token: string, listeners: SocketListeners): () => void {
  const socket = io(API_URL, { transports: ['websocket'], auth: { token }, forceNew: true });
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  // socket.io-client does not reconnect after a refusal, or after either side's `disconnect`.
  function reconnectIfInactive(): void {
    if (socket.active) return;
    reconnectTimer = setTimeout(() => socket.connect(), RECONNECT_DELAY_MS);
  }

  socket.on('connect', listeners.onConnect);
  socket.on('disconnect', reconnectIfInactive);
  socket.on('connect_error', (error: Error & { data?: Schemas['ErrorBody'] }) => {
    if (error.data?.code === 'unauthenticated') listeners.onUnauthenticated();
    else reconnectIfInactive();
  });
  socket.on('message:new', (message: Message) => listeners.onMessage(resolveImageUrls(message)));
  socket.on('message:read', listeners.onRead);
  socket.on('notification:new', listeners.onNotification);
  currentSocket = socket;

  return () => {
    socket.disconnect();
    clearTimeout(reconnectTimer);
    currentSocket = null;
  };
}

async function emitEvent<Data>(socket: Socket, eventName: string, payload: object): Promise<Data> {
  const ack: Acknowledgement<Data> = await socket
    .timeout(ACK_TIMEOUT_MS)
    .emitWithAck(eventName, payload)
    .catch((error: Error) => {
      // A timeout reveals a dead connection long before its heartbeat does.
      if (socket.connected) socket.disconnect();
      throw new ApiError(null, { code: NETWORK_ERROR_CODE, message: error.message });
    });
  if ('error' in ack) throw new ApiError(null, ack.error);
  return ack.data;
}

/** Resolves once the server has stored the message. Uses HTTP while the socket is down. */
export async function sendMessage(
  threadId: string,
  body: Schemas['MessageCreate'],
): Promise<Message> {
  if (!currentSocket?.connected) return postMessage(threadId, body);
  return resolveImageUrls(await emitEvent(currentSocket, 'message:send', { threadId, ...body }));
}

export async function markThreadRead(threadId: string, sequence: number): Promise<void> {
  if (!currentSocket?.connected) return postThreadRead(threadId, sequence);
  await emitEvent(currentSocket, 'message:read', { threadId, sequence });
}
