import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MediaDetail } from '@/api/media';
import { MediaPages } from '@/components/media/MediaPages';
import { PageCounter } from '@/components/media/PageCounter';
import { VideoPage } from '@/components/media/VideoPage';
import { ZoomPhoto } from '@/components/media/ZoomPhoto';
import { IconButton } from '@/components/ui/IconButton';
import type { ScreenProps } from '@/navigation/types';

const TOOLBAR_HEIGHT = 60;

export function MediaViewerScreen({ navigation, route }: ScreenProps<'MediaViewer'>) {
  const { media, initialIndex } = route.params;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [index, setIndex] = useState(initialIndex);
  const [zoomedIndex, setZoomedIndex] = useState<number | null>(null);
  const pageSize = { width, height };

  function renderPage(item: MediaDetail, pageIndex: number) {
    if (item.kind === 'video') {
      const padding = { paddingTop: insets.top + TOOLBAR_HEIGHT, paddingBottom: insets.bottom };
      return (
        <View className="flex-1" style={padding}>
          <VideoPage video={item} isActive={pageIndex === index} />
        </View>
      );
    }
    return (
      <ZoomPhoto
        photo={item}
        label={t('media.itemNames.image', { position: pageIndex + 1 })}
        frameSize={pageSize}
        isZoomed={zoomedIndex === pageIndex}
        onZoomChange={(isZoomed) => setZoomedIndex(isZoomed ? pageIndex : null)}
        onDismiss={() => navigation.goBack()}
      />
    );
  }

  return (
    <View className="flex-1 bg-photoBackdrop">
      <StatusBar style="light" />
      <MediaPages
        media={media}
        pageSize={pageSize}
        index={index}
        onIndexChange={setIndex}
        isScrollEnabled={zoomedIndex !== index}
        renderPage={renderPage}
      />
      <View
        className="absolute inset-x-4 flex-row items-center justify-between"
        style={{ top: insets.top, height: TOOLBAR_HEIGHT }}
      >
        <IconButton
          icon={X}
          label={t('common.close')}
          variant="photo"
          onPress={() => navigation.goBack()}
        />
        <PageCounter index={index} pageCount={media.length} />
      </View>
    </View>
  );
}
