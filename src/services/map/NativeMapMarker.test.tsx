import { act, render, screen } from '@testing-library/react-native';

import { NativeMapMarker } from './NativeMapMarker';

jest.mock('react-native-maps', () => ({ Marker: 'Marker' }));

describe('NativeMapMarker', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it.each([false, true])(
    'tracks view changes after drawing if hasChangingContent is %s',
    (hasChangingContent) => {
      render(
        <NativeMapMarker
          position={{ lat: 0, lng: 0 }}
          size={44}
          label="Spot"
          hasChangingContent={hasChangingContent}
        >
          {null}
        </NativeMapMarker>,
      );
      expect(screen.getByLabelText('Spot')).toHaveProp('tracksViewChanges', true);

      act(() => jest.runOnlyPendingTimers());

      expect(screen.getByLabelText('Spot')).toHaveProp('tracksViewChanges', hasChangingContent);
    },
  );
});
