import dayjs from 'dayjs';

/** Consecutive messages of one sender within this interval share one timestamp. */
const GROUP_INTERVAL_MINUTES = 5;

interface TimedMessage {
  senderId: string | null;
  sentAt: string;
}

export interface ChatRow<Message> {
  message: Message;
  startsDay: boolean;
  endsGroup: boolean;
}

function isSameGroup(older: TimedMessage, newer: TimedMessage): boolean {
  const newerTime = dayjs(newer.sentAt);
  return (
    older.senderId === newer.senderId &&
    newerTime.isSame(older.sentAt, 'day') &&
    newerTime.diff(older.sentAt, 'minute') < GROUP_INTERVAL_MINUTES
  );
}

/**
 * Marks the day and group boundaries of `messages`, which are newest first.
 * With `hasOlderMessages`, the last one is not known to start its day.
 */
export function buildChatRows<Message extends TimedMessage>(
  messages: Message[],
  hasOlderMessages: boolean,
): ChatRow<Message>[] {
  return messages.map((message, index) => {
    const newer = messages[index - 1];
    const older = messages[index + 1];
    return {
      message,
      startsDay: older ? !dayjs(message.sentAt).isSame(older.sentAt, 'day') : !hasOlderMessages,
      endsGroup: !newer || !isSameGroup(message, newer),
    };
  });
}
