import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { SpotCover } from '@/components/spots/SpotCover';
import { SpotTypeDisc } from '@/components/spots/SpotTypeDisc';
import { PhotoScrim } from '@/components/ui/Photo';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

export function SpotTypeTile({ summary }: { summary: Schemas['SpotTypeSummary'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { type, count, cover } = summary;
  return (
    <Touchable
      role="link"
      className="min-h-[136px] grow basis-[40%] justify-between gap-4 overflow-hidden rounded-card bg-photoBackdrop"
      onPress={() => navigation.navigate('SpotType', { type })}
    >
      <SpotCover spot={{ id: type, type, cover }} size="card" />
      <PhotoScrim />
      <View className="p-2.5">
        <SpotTypeDisc type={type} size={32} />
      </View>
      <View className="px-3 pb-3">
        <Text variant="bodyStrong" color="onPhoto" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {t(`spots.types.${type}`)}
        </Text>
        <Text variant="secondary" color="onPhotoMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {t('spots.count', { count })}
        </Text>
      </View>
    </Touchable>
  );
}
