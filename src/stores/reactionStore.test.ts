import { releaseReactions, useReactionStore, writeReaction } from './reactionStore';

const KEY = 'like:work-1';

const getValue = () => useReactionStore.getState()[KEY]?.isActive;

/** Taps `count` times from the off state, before any request has returned. */
function tapRepeatedly(count: number, sendValue: (isActive: boolean) => Promise<unknown>) {
  return Promise.all(
    Array.from({ length: count }, (_, index) => writeReaction(KEY, index % 2 === 0, sendValue)),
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
    const sendValue = jest.fn().mockResolvedValue(undefined);

    await tapRepeatedly(tapCount, sendValue);

    expect(sendValue.mock.calls.flat()).toEqual(expectedValues);
    expect(getValue()).toBe(expectedValues.at(-1));
  });

  it('keeps one request per key in flight', () => {
    const sendValue = jest.fn(() => new Promise(() => undefined));

    void tapRepeatedly(10, sendValue);
    void writeReaction('like:work-2', true, sendValue);

    expect(sendValue).toHaveBeenCalledTimes(2);
  });

  it('falls back to the fetched value when the first request fails', async () => {
    const sendValue = jest.fn().mockRejectedValue(new Error('offline'));

    await expect(tapRepeatedly(1, sendValue)).rejects.toThrow('offline');

    expect(getValue()).toBeUndefined();
  });

  it('restores the last confirmed value when a later request fails', async () => {
    const sendValue = jest
      .fn()
      .mockResolvedValueOnce(undefined)
      .mockRejectedValue(new Error('offline'));

    await expect(tapRepeatedly(2, sendValue)).rejects.toThrow('offline');

    expect(getValue()).toBe(true);
  });
});

describe('releaseReactions', () => {
  const succeed = () => Promise.resolve();

  it('lets refetched responses decide again', async () => {
    await writeReaction(KEY, true, succeed);

    await releaseReactions(succeed);

    expect(getValue()).toBeUndefined();
  });

  it('keeps a value that was written during the refetch', async () => {
    await writeReaction(KEY, true, succeed);

    await releaseReactions(() => writeReaction(KEY, false, succeed));

    expect(getValue()).toBe(false);
  });
});
