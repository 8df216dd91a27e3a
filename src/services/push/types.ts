export interface MessagePush {
  threadId: string;
  title: string;
  body: string;
}

export interface PushService {
  /** Asks for permission to show pushes, at most once per launch. */
  register(): Promise<void>;
  /** Shows `push`, in place of an earlier one of the same thread. */
  onReceive(push: MessagePush): Promise<void>;
  /**
   * Calls `listener` for each opened push, including the one that launched the app.
   * Returns a function that removes the listener.
   */
  onOpen(listener: (threadId: string) => void): () => void;
  dismiss(threadId: string): Promise<void>;
  dismissAll(): Promise<void>;
}
