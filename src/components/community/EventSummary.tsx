import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useEventTexts } from '@/hooks/community/useEventTexts';
import { hasStarted, type EventInfo } from '@/lib/community/events';

import { EventDateTile } from './EventDateTile';

/** An event's date, time and region in one row. */
export function EventSummary({ event }: { event: EventInfo }) {
  const { t } = useTranslation();
  const { time, location } = useEventTexts(event);
  return (
    <View className="flex-1 flex-row items-center gap-3">
      <EventDateTile event={event} />
      <View className="flex-1">
        <Text variant="secondaryStrong">{time}</Text>
        <Text variant="secondary" color="textMuted" numberOfLines={2}>
          {hasStarted(event) ? `${t('community.event.past')} · ${location}` : location}
        </Text>
      </View>
    </View>
  );
}
