import { readPhotoMetadata } from './exif';

const SHARED_TAGS = {
  Make: 'Apple',
  Model: 'iPhone 6',
  FocalLength: 4.15,
  FNumber: 2.2,
  ExposureTime: 0.025,
  DateTimeOriginal: '2015:04:10 20:12:23',
  GPSLatitude: 40.44697,
  GPSLatitudeRef: 'N',
  GPSLongitudeRef: 'W',
};

describe('readPhotoMetadata', () => {
  it.each([
    ['iOS', { ISOSpeedRatings: [32], GPSLongitude: 3.72475 }],
    ['Android', { ISOSpeedRatings: 32, GPSLongitude: -3.72475 }],
  ])('reads the tags of %s', (_platform, tags) => {
    expect(readPhotoMetadata({ ...SHARED_TAGS, ...tags })).toEqual({
      camera: 'Apple iPhone 6',
      focalMm: 4.15,
      aperture: 'f/2.2',
      shutter: '1/40',
      iso: 32,
      capturedAt: '2015-04-10T20:12:23',
      position: { lat: 40.44697, lng: -3.72475 },
    });
  });

  it.each([
    ['Canon', 'Canon PowerShot SX60 HS', 'Canon PowerShot SX60 HS'],
    ['NIKON CORPORATION', 'NIKON D810', 'NIKON D810'],
    ['OLYMPUS IMAGING CORP.', 'E-M5 \0', 'OLYMPUS E-M5'],
    ['SONY', 'ILCE-7M4', 'SONY ILCE-7M4'],
  ])('names the brand once for %s', (Make, Model, expected) => {
    expect(readPhotoMetadata({ Make, Model }).camera).toBe(expected);
  });

  it.each([
    [0.000541, '1/1848'],
    [0.25, '1/4'],
    [0.8, '0.8 s'],
    [16, '16 s'],
  ])('writes an exposure of %d s as %s', (ExposureTime, expected) => {
    expect(readPhotoMetadata({ ExposureTime }).shutter).toBe(expected);
  });

  it('keeps the camera clock whatever its offset', () => {
    const tags = { DateTimeOriginal: '2026:03:29 02:30:00', OffsetTimeOriginal: '+09:00' };

    expect(readPhotoMetadata(tags).capturedAt).toBe('2026-03-29T02:30:00');
  });

  it.each([
    { GPSLatitude: 0, GPSLongitude: 0 },
    { GPSLatitude: NaN, GPSLongitude: 10 },
    { GPSLatitude: 91, GPSLongitude: 10 },
    { DateTimeOriginal: '0000:00:00 00:00:00' },
    { FNumber: 0, FocalLength: 0, ISOSpeedRatings: [], Model: '  ' },
  ])('ignores the unusable values in %j', (tags) => {
    expect(readPhotoMetadata(tags)).toEqual({});
  });
});
