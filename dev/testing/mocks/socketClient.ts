/** Replaces socket.io-client. A socket stays disconnected until a test calls `acceptConnection`. */

type Listener = (payload?: unknown) => void;

class FakeSocket {
  connected = false;
  active = true;
  readonly emitWithAck = jest.fn<Promise<unknown>, [eventName: string, payload: object]>(
    async () => ({ data: {} }),
  );
  readonly connect = jest.fn();
  private readonly listeners = new Map<string, Listener>();

  constructor(readonly options: object) {}

  on(eventName: string, listener: Listener): void {
    this.listeners.set(eventName, listener);
  }

  timeout(): this {
    return this;
  }

  disconnect(): void {
    this.active = false;
    this.dropConnection();
  }

  receiveEvent(eventName: string, payload?: unknown): void {
    this.listeners.get(eventName)?.(payload);
  }

  acceptConnection(): void {
    this.connected = true;
    this.receiveEvent('connect');
  }

  refuseConnection(code: string): void {
    this.active = false;
    this.receiveEvent('connect_error', { data: { code } });
  }

  dropConnection(): void {
    this.connected = false;
    this.receiveEvent('disconnect');
  }
}

let latestSocket: FakeSocket | undefined;

export function io(_url: string, options: object): FakeSocket {
  latestSocket = new FakeSocket(options);
  return latestSocket;
}

export function getLatestSocket(): FakeSocket {
  if (!latestSocket) throw new Error('io has not been called: no user is signed in');
  return latestSocket;
}
