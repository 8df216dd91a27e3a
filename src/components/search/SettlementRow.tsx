import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { HighlightedText } from '@/components/ui/HighlightedText';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatters } from '@/hooks/common/useFormatters';

interface SettlementRowProps {
  settlement: Schemas['SettlementSummary'];
  onPress: () => void;
  trailing?: ReactNode;
}

export function SettlementRow({ settlement, onPress, trailing }: SettlementRowProps) {
  const { formatRegion } = useFormatters();
  const primaryName = settlement.match.text === settlement.name ? '' : `${settlement.name} · `;
  return (
    <View className="flex-row items-center">
      <Touchable className="flex-1 flex-row items-center gap-3 py-1.5" onPress={onPress}>
        <View className="h-11 w-11 items-center justify-center rounded-full border border-border bg-surface">
          <Icon icon={MapPin} size={18} />
        </View>
        <View className="flex-1">
          <HighlightedText variant="bodyStrong" numberOfLines={1} match={settlement.match} />
          <Text variant="secondary" color="textMuted" numberOfLines={1}>
            {primaryName}
            {formatRegion(settlement)}
          </Text>
        </View>
      </Touchable>
      {trailing}
    </View>
  );
}
