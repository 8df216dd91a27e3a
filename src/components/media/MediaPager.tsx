import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { MediaDetail } from '@/api/media';
import { Photo } from '@/components/ui/Photo';
import { Touchable } from '@/components/ui/Touchable';

import { MediaPages } from './MediaPages';
import { PageCounter } from './PageCounter';
import { VideoPage } from './VideoPage';

const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 2;

/** Swipeable photos and video, never cropped, in a frame shaped like the first item. */
export function MediaPager({ media }: { media: MediaDetail[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [index, setIndex] = useState(0);
  const [first] = media;
  if (!first) return null;

  const aspectRatio = Math.min(
    MAX_ASPECT_RATIO,
    Math.max(MIN_ASPECT_RATIO, first.width / first.height),
  );
  const pageSize = { width, height: Math.round(width / aspectRatio) };

  function renderPage(item: MediaDetail, pageIndex: number) {
    if (item.kind === 'video') {
      return <VideoPage video={item} isActive={isFocused && pageIndex === index} />;
    }
    return (
      <Touchable
        aria-label={t('media.openPhoto', { position: pageIndex + 1, total: media.length })}
        className="flex-1"
        onPress={() => navigation.navigate('MediaViewer', { media, initialIndex: pageIndex })}
      >
        <Photo uri={item.url} blurhash={item.blurhash} contentFit="contain" />
      </Touchable>
    );
  }

  return (
    <View
      className="bg-photoBackdrop"
      style={{ height: pageSize.height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <MediaPages
        media={media}
        pageSize={pageSize}
        index={index}
        onIndexChange={setIndex}
        renderPage={renderPage}
      />
      <View className="pointer-events-none absolute right-3 top-3">
        <PageCounter index={index} pageCount={media.length} />
      </View>
    </View>
  );
}
