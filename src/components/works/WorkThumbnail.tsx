import { StackActions, useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Images from 'lucide-react-native/icons/images';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Touchable } from '@/components/ui/Touchable';

interface WorkThumbnailProps {
  work: Schemas['WorkSummary'];
  aspectRatio?: number;
}

/** A work's cover at its parent's width, leading to the work. */
export function WorkThumbnail({ work, aspectRatio = 3 / 4 }: WorkThumbnailProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={work.caption || t('works.byAuthor', { name: work.author.displayName })}
      className="overflow-hidden rounded-thumbnail bg-surfaceRaised"
      style={{ aspectRatio }}
      onPress={() => navigation.dispatch(StackActions.push('WorkDetail', { workId: work.id }))}
    >
      <Photo uri={work.cover.cardUrl} blurhash={work.cover.blurhash} />
      {(work.hasVideo || work.mediaCount > 1) && (
        <View className="absolute right-2 top-2 h-7 w-7 items-center justify-center rounded-full bg-photoPill">
          <Icon
            icon={work.hasVideo ? Play : Images}
            size={14}
            color="onPhoto"
            isFilled={work.hasVideo}
          />
        </View>
      )}
      {work.status === 'hidden' && (
        <View className="absolute bottom-2 left-2">
          <Badge variant="photo" icon={EyeOff} label={t('common.hidden')} />
        </View>
      )}
    </Touchable>
  );
}
