import { useReactionStore, writeReaction } from './reactionStore';

const KEY = 'like:work-1';

const getValue = () => useReactionStore.getState()[KEY]?.isActive;

/** Taps `count` times from the off state, before any request has returned. */
function tapRepeatedly(count: number, send: (isActive: boolean) => Promise<unknown>) {
  return Promise.all(
    Array.from({ length: count }, (_, index) => writeReaction(KEY, index % 2 === 0, send)),
  );
}

describe('writeReaction', () => {
  it('shows the value before the request returns', () => {
    void writeReaction(KEY, true, () => new Promise(() => undefined));

    expect(getValue()).toBe(true);
  });

  it.each([
    [9, [true]],
    [10, [true, false]],
  ])('ends %i rapid taps in the state of the last', async (tapCount, expectedValues) => {
    const send = jest.fn().mockResolvedValue(undefined);

    await tapRepeatedly(tapCount, send);

    expect(send.mock.calls.flat()).toEqual(expectedValues);
    expect(getValue()).toBe(expectedValues.at(-1));
  });

  it('keeps one request per key in flight', () => {
    const send = jest.fn(() => new Promise(() => undefined));

    void tapRepeatedly(10, send);
    void writeReaction('like:work-2', true, send);

    expect(send).toHaveBeenCalledTimes(2);
  });

  it('falls back to the fetched value when the first request fails', async () => {
    const send = jest.fn().mockRejectedValue(new Error('offline'));

    await expect(tapRepeatedly(1, send)).rejects.toThrow('offline');

    expect(getValue()).toBeUndefined();
  });

  it('restores the last confirmed value when a later request fails', async () => {
    const send = jest.fn().mockResolvedValueOnce(undefined).mockRejectedValue(new Error('offline'));

    await expect(tapRepeatedly(2, send)).rejects.toThrow('offline');

    expect(getValue()).toBe(true);
  });
});
