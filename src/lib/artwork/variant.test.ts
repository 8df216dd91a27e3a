import { selectArtworkVariant } from './variant';

const SIMILAR_IDS = Array.from(
  { length: 60 },
  (_, index) => `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
);

describe('selectArtworkVariant', () => {
  it('returns the same variant for the same key', () => {
    expect(selectArtworkVariant('spot-1', 3)).toEqual(selectArtworkVariant('spot-1', 3));
  });

  it('spreads similar ids over every palette and both orientations', () => {
    const variants = SIMILAR_IDS.map((id) => selectArtworkVariant(id, 3));

    const combinations = new Set(
      variants.map((variant) => `${variant.paletteIndex} ${variant.isMirrored}`),
    );
    expect([...combinations].sort()).toEqual([
      '0 false',
      '0 true',
      '1 false',
      '1 true',
      '2 false',
      '2 true',
    ]);
  });
});
