import { useSyncExternalStore } from 'react';

import { MINUTE_MS } from '@/lib/solar/interval';

const POLL_INTERVAL_MS = 5000;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

function getCurrentMinute(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

/** The present instant, truncated to the minute. The component renders again when it changes. */
export function useCurrentMinute(): number {
  return useSyncExternalStore(subscribeToClock, getCurrentMinute);
}
