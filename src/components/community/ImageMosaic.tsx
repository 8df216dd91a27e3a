import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MediaDetail } from '@/api/media';
import { Badge } from '@/components/ui/Badge';
import { Photo } from '@/components/ui/Photo';

const MAX_TILE_COUNT = 3;

/** The first image, with the next two beside it and the number of the rest. */
export function ImageMosaic({ images }: { images: MediaDetail[] }) {
  const { t } = useTranslation();
  const [first, ...sideImages] = images.slice(0, MAX_TILE_COUNT);
  if (!first) return null;
  return (
    <View
      role="img"
      aria-label={t('community.photoCount', { count: images.length })}
      className="aspect-[1.9] flex-row gap-0.5 overflow-hidden rounded-thumbnail"
    >
      <View className={sideImages.length > 1 ? 'flex-[2]' : 'flex-1'}>
        <Photo uri={first.cardUrl} blurhash={first.blurhash} />
      </View>
      {sideImages.length > 0 && (
        <View className="flex-1 gap-0.5">
          {sideImages.map((image) => (
            <View key={image.id} className="flex-1">
              <Photo uri={image.cardUrl} blurhash={image.blurhash} />
            </View>
          ))}
        </View>
      )}
      {images.length > MAX_TILE_COUNT && (
        <View className="absolute bottom-2 right-2">
          <Badge variant="photo" label={`+${images.length - MAX_TILE_COUNT}`} />
        </View>
      )}
    </View>
  );
}
