import { useVideoPlayer, VideoView } from 'expo-video';

/** The first frame of a local video, filling its parent. */
export function VideoThumbnail({ uri }: { uri: string }) {
  const player = useVideoPlayer(uri);
  return (
    <VideoView
      player={player}
      nativeControls={false}
      contentFit="cover"
      // Android's default surface ignores the parent's rounded corners.
      surfaceType="textureView"
      style={{ width: '100%', height: '100%' }}
    />
  );
}
