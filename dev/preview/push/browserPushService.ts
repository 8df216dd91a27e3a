import type { PushService } from '@/services/push/types';

export const browserPushService: PushService = {};
