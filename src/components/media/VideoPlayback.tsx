import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';

const VISIBILITY_CHECK_INTERVAL_SEC = 0.25;

interface VideoPlaybackProps {
  uri: string;
  isActive: boolean;
  onError: () => void;
}

/** Plays from mount. Pauses when `isActive` turns false or the view scrolls out of the window. */
export function VideoPlayback({ uri, isActive, onError }: VideoPlaybackProps) {
  const { height: windowHeight } = useWindowDimensions();
  const frameRef = useRef<View>(null);
  const player = useVideoPlayer(uri, (createdPlayer) => {
    createdPlayer.timeUpdateEventInterval = VISIBILITY_CHECK_INTERVAL_SEC;
  });

  useEffect(() => {
    player.play();
  }, [player]);

  useEffect(() => {
    if (!isActive) player.pause();
  }, [player, isActive]);

  // Measuring during playback works inside any scrolling parent, without its cooperation.
  useEventListener(player, 'timeUpdate', () => {
    frameRef.current?.measureInWindow((_left, top, _width, height) => {
      const centerY = top + height / 2;
      if (centerY < 0 || centerY > windowHeight) player.pause();
    });
  });

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });

  return (
    <View ref={frameRef} collapsable={false} className="flex-1">
      <VideoView player={player} playsInline style={{ width: '100%', height: '100%' }} />
    </View>
  );
}
