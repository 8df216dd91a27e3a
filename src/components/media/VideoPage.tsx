import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MediaDetail } from '@/api/media';
import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Touchable } from '@/components/ui/Touchable';
import { showToast } from '@/stores/feedbackStore';

import { VideoDurationBadge } from './VideoDurationBadge';
import { VideoPlayback } from './VideoPlayback';

/** A poster that loads its video only when it is pressed. */
export function VideoPage({ video, isActive }: { video: MediaDetail; isActive: boolean }) {
  const { t } = useTranslation();
  const [hasStarted, setHasStarted] = useState(false);

  function handleError(): void {
    setHasStarted(false);
    showToast(t('media.playbackFailed'));
  }

  if (hasStarted)
    return <VideoPlayback uri={video.url} isActive={isActive} onError={handleError} />;
  return (
    <Touchable
      aria-label={t('media.playVideo')}
      className="flex-1 items-center justify-center"
      onPress={() => setHasStarted(true)}
    >
      <Photo uri={video.cardUrl} blurhash={video.blurhash} contentFit="contain" />
      <View className="h-[72px] w-[72px] items-center justify-center rounded-full bg-photoPill pl-1">
        <Icon icon={Play} size={30} color="onPhoto" isFilled />
      </View>
      <View className="absolute bottom-3 left-3">
        <VideoDurationBadge durationSec={video.durationSec} />
      </View>
    </Touchable>
  );
}
