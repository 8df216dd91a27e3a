import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Photo } from '@/components/ui/Photo';
import { Touchable } from '@/components/ui/Touchable';
import { useDraftFileUri } from '@/hooks/media/useDraftFileUri';

const FRAME_CLASSES = 'w-56 overflow-hidden rounded-input bg-surfaceRaised';
const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 2;

export function MessageImage({ image }: { image: Schemas['MediaDetail'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const aspectRatio = Math.min(
    Math.max(image.width / image.height, MIN_ASPECT_RATIO),
    MAX_ASPECT_RATIO,
  );
  return (
    <Touchable
      aria-label={t('messages.viewPhoto')}
      className={FRAME_CLASSES}
      style={{ aspectRatio }}
      onPress={() => navigation.navigate('MediaViewer', { media: [image], initialIndex: 0 })}
    >
      <Photo uri={image.cardUrl} blurhash={image.blurhash} />
    </Touchable>
  );
}

export function UnsentMessageImage({ fileName }: { fileName: string }) {
  const { t } = useTranslation();
  const uri = useDraftFileUri(fileName);
  return (
    <View className={`${FRAME_CLASSES} h-40 opacity-60`}>
      {uri && <Photo uri={uri} label={t('messages.photo')} />}
    </View>
  );
}
