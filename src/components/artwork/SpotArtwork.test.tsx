import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import type { Schemas } from '@/api/types';
import { SPOT_ARTWORK_PALETTES } from '@/theme/artwork';

import { SpotArtwork } from './SpotArtwork';

const SPOT_TYPES = Object.keys(SPOT_ARTWORK_PALETTES) as Schemas['SpotType'][];

// The native parsers throw on malformed path data, which browsers skip silently.
const PATH_DATA_PATTERN = /^M[MmLlHhVvCcQqTtAaz\d .-]+$/;

describe('SpotArtwork', () => {
  it.each(SPOT_TYPES)('draws the %s scene with numeric path data', (type) => {
    render(<SpotArtwork type={type} variantKey="spot-1" />);

    for (const path of screen.UNSAFE_getAllByType(Path)) {
      expect(path.props.d).toMatch(PATH_DATA_PATTERN);
    }
  });
});
