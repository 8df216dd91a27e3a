import type { PushService } from './types';

export const nativePushService: PushService = {};
