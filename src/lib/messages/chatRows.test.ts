import { buildChatRows } from './chatRows';

describe('buildChatRows', () => {
  it('starts a day at the first message after local midnight', () => {
    const messages = ['2026-06-22T00:05', '2026-06-22T00:01', '2026-06-21T23:59'].map((sentAt) => ({
      senderId: 'ana',
      sentAt,
    }));

    expect(buildChatRows(messages, false).map((row) => row.startsDay)).toEqual([false, true, true]);
  });

  it('starts no day at the oldest loaded message while older ones exist', () => {
    const [row] = buildChatRows([{ senderId: 'ana', sentAt: '2026-06-21T12:00' }], true);

    expect(row?.startsDay).toBe(false);
  });

  it.each([
    ['continues a group within 5 minutes', 'ana', '2026-06-21T12:04', false],
    ['ends a group after 5 minutes', 'ana', '2026-06-21T12:05', true],
    ['ends a group when another sender follows', 'ben', '2026-06-21T12:01', true],
  ])('%s', (_, senderId, sentAt, expectedEndsGroup) => {
    const messages = [
      { senderId, sentAt },
      { senderId: 'ana', sentAt: '2026-06-21T12:00' },
    ];

    expect(buildChatRows(messages, false)[1]?.endsGroup).toBe(expectedEndsGroup);
  });
});
