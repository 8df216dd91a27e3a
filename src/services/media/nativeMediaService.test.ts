import { createPickedFile } from '@dev/testing/factories/media';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { nativeMediaService } from './nativeMediaService';

const mockMove = jest.fn();
const mockResize = jest.fn();
const mockImage = {
  width: 0,
  height: 0,
  release: jest.fn(),
  saveAsync: jest.fn(async () => ({ uri: 'cache/compressed.jpg' })),
};

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize.mockReturnThis(),
      renderAsync: async () => mockImage,
      release: jest.fn(),
    }),
  },
}));
jest.mock('expo-file-system', () => ({
  Paths: { document: 'documents' },
  Directory: jest.fn(() => ({ create: jest.fn() })),
  File: jest.fn((...segments: string[]) => {
    const uri = segments.join('/');
    return { uri, move: (destination: { uri: string }) => mockMove(uri, destination.uri) };
  }),
}));

describe('nativeMediaService', () => {
  it('converts the duration of a video from milliseconds', async () => {
    const video = { uri: 'a.mov', width: 1, height: 1, fileSize: 9, duration: 59_500 };
    jest
      .mocked(launchImageLibraryAsync)
      .mockResolvedValue({ canceled: false, assets: [{ ...video, type: 'video' }] });

    const files = await nativeMediaService.pickFiles({ allowsVideo: true, selectionLimit: 1 });

    expect(files).toMatchObject([{ kind: 'video', durationSec: 59.5 }]);
  });

  it.each([
    [
      { width: 3024, height: 4032 },
      { width: 1536, height: 2048 },
    ],
    [
      { width: 800, height: 600 },
      { width: 800, height: 600 },
    ],
  ])('re-encodes an image of %j as a JPEG of %j', async (size, expectedSize) => {
    Object.assign(mockImage, size);

    await nativeMediaService.saveDraftFile(createPickedFile(), 'a.jpg');

    expect(mockResize).toHaveBeenLastCalledWith(expectedSize);
    expect(mockMove).toHaveBeenLastCalledWith(
      'cache/compressed.jpg',
      'documents/draft-media/a.jpg',
    );
  });

  it('moves a video out of the cache', async () => {
    const video = createPickedFile({ kind: 'video', uri: 'cache/a.mov' });

    await nativeMediaService.saveDraftFile(video, 'a.mp4');

    expect(mockMove).toHaveBeenLastCalledWith('cache/a.mov', 'documents/draft-media/a.mp4');
  });
});
