import { View } from 'react-native';

import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/common/useFormatters';
import { hasStarted, type EventInfo } from '@/lib/community/events';

export function EventDateTile({ event }: { event: EventInfo }) {
  const { formatDate } = useFormatters();
  const { start, timeZone } = event;
  return (
    <View className="h-[52px] min-w-[52px] items-center justify-center rounded-thumbnail bg-surfaceRaised px-1.5">
      <Text
        variant="label"
        color={hasStarted(event) ? 'textMuted' : 'accentText'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {formatDate(start, { month: 'short', timeZone })}
      </Text>
      <Text variant="cardTitle" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {formatDate(start, { day: 'numeric', timeZone })}
      </Text>
    </View>
  );
}
