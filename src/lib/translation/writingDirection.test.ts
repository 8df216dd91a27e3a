import { addDirectionMarks } from './writingDirection';

it('starts each non-empty line with a right-to-left mark', () => {
  expect(addDirectionMarks('f/8 جيد\n\nشروق')).toBe('\u200Ff/8 جيد\n\n\u200Fشروق');
});

it('isolates a focal range so that its ends keep their order', () => {
  expect(addDirectionMarks('عدسة 24-70mm')).toBe('\u200Fعدسة \u206624-70mm\u2069');
});

it('puts no mark inside a URL', () => {
  expect(addDirectionMarks('https://example.com/24-70mm')).toBe(
    '\u200Fhttps://example.com/24-70mm',
  );
});
