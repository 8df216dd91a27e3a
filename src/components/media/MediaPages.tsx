import { useRef, type ReactNode } from 'react';
import { View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import type { MediaDetail } from '@/api/media';
import type { Size } from '@/lib/media/geometry';

interface MediaPagesProps {
  media: MediaDetail[];
  pageSize: Size;
  index: number;
  onIndexChange: (index: number) => void;
  isScrollEnabled?: boolean;
  renderPage: (item: MediaDetail, pageIndex: number) => ReactNode;
}

/** Horizontal pages. Only the current one and its neighbours are mounted, to bound memory. */
export function MediaPages({
  media,
  pageSize,
  index,
  onIndexChange,
  isScrollEnabled = true,
  renderPage,
}: MediaPagesProps) {
  const scrollRef = useRef<ScrollView>(null);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const nearestIndex = Math.round(nativeEvent.contentOffset.x / pageSize.width);
    if (nearestIndex !== index && media[nearestIndex]) onIndexChange(nearestIndex);
  }

  return (
    <ScrollView
      ref={scrollRef}
      testID="media-pages"
      horizontal
      pagingEnabled
      scrollEnabled={isScrollEnabled && media.length > 1}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={handleScroll}
      onContentSizeChange={() =>
        scrollRef.current?.scrollTo({ x: index * pageSize.width, animated: false })
      }
    >
      {media.map((item, pageIndex) => (
        <View key={item.id} style={pageSize}>
          {Math.abs(pageIndex - index) <= 1 && renderPage(item, pageIndex)}
        </View>
      ))}
    </ScrollView>
  );
}
