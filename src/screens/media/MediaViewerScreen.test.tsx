import { createMediaDetail } from '@dev/testing/factories/media';
import { FakeApi } from '@dev/testing/FakeApi';
import type { FakeVideoPlayer } from '@dev/testing/mocks/expoVideo';
import { getCurrentRoute, renderApp } from '@dev/testing/renderApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, View } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { MediaDetail } from '@/api/media';
import { navigationRef } from '@/navigation/RootStack';

async function openViewer(media: MediaDetail[], initialIndex = 0) {
  const app = await renderApp({ api: new FakeApi() });
  await act(async () => navigationRef.navigate('MediaViewer', { media, initialIndex }));
  return app;
}

async function startVideo(): Promise<FakeVideoPlayer> {
  const { user } = await openViewer([createMediaDetail({ kind: 'video' }), createMediaDetail()]);
  await user.press(screen.getByRole('button', { name: 'Play video' }));
  return screen.getByTestId('video').props.player;
}

describe('MediaViewerScreen', () => {
  it('opens at the chosen photo', async () => {
    await openViewer([createMediaDetail(), createMediaDetail(), createMediaDetail()], 1);

    expect(screen.getByText('2 / 3')).toBeOnTheScreen();
  });

  it('closes on a vertical swipe', async () => {
    await openViewer([createMediaDetail()]);

    fireGestureHandler(getByGestureTestId('dismiss-swipe'), [{}, { translationY: 200 }]);

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('Discover'));
  });

  it('stops turning pages while a photo is zoomed', async () => {
    await openViewer([createMediaDetail(), createMediaDetail({ kind: 'video' })]);

    fireGestureHandler(getByGestureTestId('pinch'), [{ scale: 1 }, { scale: 1 }, { scale: 2 }]);

    await waitFor(() =>
      expect(screen.getByTestId('media-pages')).toHaveProp('scrollEnabled', false),
    );
  });

  it('pauses a video when the page turns', async () => {
    const player = await startVideo();
    expect(player.playing).toBe(true);

    const contentOffset = { x: Dimensions.get('window').width };
    fireEvent.scroll(screen.getByTestId('media-pages'), { nativeEvent: { contentOffset } });

    expect(player.playing).toBe(false);
  });

  it('pauses a video that has scrolled out of the window', async () => {
    const player = await startVideo();
    jest
      .spyOn(View.prototype, 'measureInWindow')
      .mockImplementationOnce((receiveFrame) => receiveFrame(0, -300, 390, 400));

    player.emit('timeUpdate');

    expect(player.playing).toBe(false);
  });

  it('returns to the poster when playback fails', async () => {
    const player = await startVideo();

    act(() => player.emit('statusChange', { status: 'error' }));

    expect(screen.getByRole('button', { name: 'Play video' })).toBeOnTheScreen();
  });
});
