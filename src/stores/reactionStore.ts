import { create } from 'zustand';

interface ReactionEntry {
  isActive: boolean | undefined;
  isSending: boolean;
}

/**
 * The likes and saves that the user changed on this device. An entry overrides the value in
 * every cached response, so that all screens agree without a refetch.
 */
export const useReactionStore = create<Record<string, ReactionEntry | undefined>>()(() => ({}));

function getEntry(key: string): ReactionEntry {
  return useReactionStore.getState()[key] ?? { isActive: undefined, isSending: false };
}

/**
 * Shows `isActive` at once, and calls `sendValue` until the server has the latest value, with one call
 * per `key` in flight. If a call fails, restores the last confirmed value and rejects.
 */
export async function writeReaction(
  key: string,
  isActive: boolean,
  sendValue: (isActive: boolean) => Promise<unknown>,
): Promise<void> {
  const previousEntry = getEntry(key);
  useReactionStore.setState({ [key]: { isActive, isSending: true } });
  if (previousEntry.isSending) return;

  let confirmedValue = previousEntry.isActive;
  try {
    do {
      const latestValue = getEntry(key).isActive ?? isActive;
      await sendValue(latestValue);
      confirmedValue = latestValue;
    } while ((getEntry(key).isActive ?? isActive) !== confirmedValue);
  } finally {
    useReactionStore.setState({ [key]: { isActive: confirmedValue, isSending: false } });
  }
}

/** Drops the confirmed entries once `refetchAll` has replaced the responses that they override. */
export async function releaseReactions(refetchAll: () => Promise<unknown>): Promise<void> {
  const confirmedEntries = Object.entries(useReactionStore.getState()).filter(
    ([, entry]) => entry?.isSending === false,
  );
  if (confirmedEntries.length === 0) return;
  await refetchAll();
  for (const [key, entry] of confirmedEntries) {
    if (getEntry(key) === entry) useReactionStore.setState({ [key]: undefined });
  }
}
