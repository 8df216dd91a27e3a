import { formatParameterTexts, listPrefillChanges } from './parameterTexts';

const screenshot = { metadata: {} };
const nikonPhoto = { metadata: { camera: 'NIKON D810', iso: 200 } };
const phonePhoto = { metadata: { camera: 'Apple iPhone 6', lens: '4.15mm f/2.2' } };

it('prefills from the first photo that has EXIF data, and from no other', () => {
  const changes = listPrefillChanges(
    formatParameterTexts({}),
    [],
    [screenshot, nikonPhoto, phonePhoto],
  );

  expect(Object.fromEntries(changes)).toEqual({ camera: 'NIKON D810', iso: '200' });
});

it('keeps a value that the user typed', () => {
  const changes = listPrefillChanges(formatParameterTexts({ camera: 'Leica' }), [], [nikonPhoto]);

  expect(Object.fromEntries(changes)).toEqual({ iso: '200' });
});

it('replaces the values of a removed photo', () => {
  const texts = formatParameterTexts(nikonPhoto.metadata);

  const changes = listPrefillChanges(texts, [nikonPhoto, phonePhoto], [phonePhoto]);

  expect(Object.fromEntries(changes)).toEqual({ ...phonePhoto.metadata, iso: '' });
});

it('leaves a field empty once the user has cleared it', () => {
  const texts = formatParameterTexts({ iso: 200 });

  expect(listPrefillChanges(texts, [nikonPhoto], [nikonPhoto, phonePhoto])).toEqual([]);
});
