import type { MediaService } from './types';

export const nativeMediaService: MediaService = {};
