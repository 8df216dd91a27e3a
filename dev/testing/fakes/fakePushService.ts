import type { PushService } from '@/services/push/types';

export function createFakePushService() {
  return {} satisfies PushService;
}
