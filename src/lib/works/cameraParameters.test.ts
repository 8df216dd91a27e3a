import {
  parseAperture,
  parseCaptureTime,
  parseFocalLength,
  parseIso,
  parseShutter,
} from './cameraParameters';

it.each([
  ['f2,8', 'f/2.8'],
  [' F / 2.80 ', 'f/2.8'],
  ['ƒ/11', 'f/11'],
  ['1:1.4', 'f/1.4'],
  ['Ｆ５．６', 'f/5.6'],
  ['0.95', 'f/0.95'],
  ['f/0', null],
  ['wide open', null],
])('parses the aperture %p as %p', (text, expected) => {
  expect(parseAperture(text)).toBe(expected);
});

it.each([
  ['1/250 s', '1/250 s'],
  ['1/250', '1/250 s'],
  ['1/60th sec', '1/60 s'],
  ['１／１２５秒', '1/125 s'],
  ['½', '1/2 s'],
  ['0,5', '0.5 s'],
  ['30"', '30 s'],
  ['2.5 mins', '150 s'],
  ['1/0', null],
  ['-4', null],
])('parses the shutter speed %p as %p', (text, expected) => {
  expect(parseShutter(text)).toBe(expected);
});

it.each([
  ['35', 35],
  ['4,25 mm', 4.25],
  ['24-70', null],
  ['0', null],
])('parses the focal length %p as %p', (text, expected) => {
  expect(parseFocalLength(text)).toBe(expected);
});

it.each([
  ['ISO 200', 200],
  ['12,800', 12800],
  ['12 800', 12800],
  ['1.5', null],
  ['auto', null],
])('parses the ISO speed %p as %p', (text, expected) => {
  expect(parseIso(text)).toBe(expected);
});

it.each([
  ['2026-06-21 20:45', '2026-06-21T20:45:00'],
  ['2026/6/1 5:07:09', '2026-06-01T05:07:09'],
  ['2026年6月21日 20時45分', '2026-06-21T20:45:00'],
  ['2026-06-21', '2026-06-21T00:00:00'],
  ['2026-03-29 02:30', '2026-03-29T02:30:00'],
  ['2026-02-30 10:00', null],
  ['2026-06-21 8:45 pm', null],
  ['0026-06-21', null],
])('parses the capture time %p as %p', (text, expected) => {
  expect(parseCaptureTime(text)).toBe(expected);
});
