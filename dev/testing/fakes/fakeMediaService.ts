import type { MediaService } from '@/services/media/types';

export function createFakeMediaService() {
  return {} satisfies MediaService;
}
