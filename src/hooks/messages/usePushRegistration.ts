import { useEffect } from 'react';

import { useServices } from '@/services/services';

/** Asks for the push permission on a screen that makes its purpose evident. */
export function usePushRegistration(): void {
  const { push } = useServices();
  useEffect(() => void push.register(), [push]);
}
