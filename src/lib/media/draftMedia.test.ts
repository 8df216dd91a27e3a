import { createPickedFile } from '@dev/testing/factories/media';

import { applyMediaLimits } from './draftMedia';

const LIMITS = { maxImageCount: 2, allowsVideo: true };
const MAX_VIDEO_BYTES = 200 * 1024 * 1024;

describe('applyMediaLimits', () => {
  it('accepts the images that fit and a video after them', () => {
    const files = [createPickedFile(), createPickedFile(), createPickedFile({ kind: 'video' })];

    expect(applyMediaLimits([{ kind: 'image' }], files, LIMITS)).toEqual({
      acceptedFiles: [files[0], files[2]],
      refusalReasons: ['tooManyImages'],
    });
  });

  it('refuses a second video', () => {
    const files = [createPickedFile({ kind: 'video' }), createPickedFile({ kind: 'video' })];

    expect(applyMediaLimits([], files, LIMITS).refusalReasons).toEqual(['tooManyVideos']);
  });

  it.each([
    [{ durationSec: 60.04, byteCount: MAX_VIDEO_BYTES }, []],
    [{ durationSec: 61 }, ['videoTooLong']],
    [{ byteCount: MAX_VIDEO_BYTES + 1 }, ['videoTooLarge']],
  ])('answers a video of %j with %j', (properties, expected) => {
    const video = createPickedFile({ kind: 'video', ...properties });

    expect(applyMediaLimits([], [video], LIMITS).refusalReasons).toEqual(expected);
  });
});
