import { randomUUID } from 'node:crypto';

import type { MediaDetail } from '@/api/media';
import type { PickedFile } from '@/lib/media/draftMedia';

import type { FakeApi } from '../FakeApi';

export function createMediaDetail(overrides: Partial<MediaDetail> = {}): MediaDetail {
  const id = overrides.id ?? randomUUID();
  const baseUrl = `https://api.test/media/${id}`;
  return {
    id,
    kind: 'image',
    url: `${baseUrl}/full.webp`,
    cardUrl: `${baseUrl}/card.webp`,
    thumbnailUrl: `${baseUrl}/thumbnail.webp`,
    width: 1500,
    height: 1000,
    durationSec: null,
    blurhash: '00Hx$$',
    ...overrides,
  };
}

export function createPickedFile(overrides: Partial<PickedFile> = {}): PickedFile {
  const uri = `file:///cache/${randomUUID()}`;
  return { uri, kind: 'image', byteCount: 1000, durationSec: null, exif: {}, ...overrides };
}

/** Accepts every upload, with the ids `media-1`, `media-2` and so on. Returns the spy. */
export function mockMediaUploads(api: FakeApi) {
  let uploadCount = 0;
  return api.on('post', '/media', () => createMediaDetail({ id: `media-${++uploadCount}` }));
}
