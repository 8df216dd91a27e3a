import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SkeletonGroup } from '@/components/ui/Skeleton';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';

export function MapLoadingPill() {
  const { t } = useTranslation();
  return (
    <View className="self-center rounded-full border border-border bg-surface">
      <SkeletonGroup className="h-8 flex-row items-center gap-2 px-3">
        <View className="h-2 w-2 rounded-full bg-accent" />
        <Text variant="badge" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {t('common.loading')}
        </Text>
      </SkeletonGroup>
    </View>
  );
}
