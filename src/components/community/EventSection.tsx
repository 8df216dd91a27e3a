import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EventSquare } from '@/components/map/markers/EventSquare';
import { MiniMapFrame } from '@/components/map/MiniMapFrame';
import { StaticMap } from '@/components/map/StaticMap';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useShowOnMap } from '@/hooks/common/useShowOnMap';
import { useEventTexts } from '@/hooks/community/useEventTexts';
import { hasStarted, type EventInfo } from '@/lib/community/events';
import { createBoundsAround } from '@/lib/geo/bounds';

import { EventDateTile } from './EventDateTile';

const RADIUS_METERS = 500;

export function EventSection({ dynamicId, event }: { dynamicId: string; event: EventInfo }) {
  const { t } = useTranslation();
  const showOnMap = useShowOnMap();
  const { date, time, deviceTime, location } = useEventTexts(event);
  const { lat, lng } = event;
  return (
    <View className="gap-3">
      <Card className="flex-row gap-3 p-3.5">
        <EventDateTile event={event} />
        <View className="flex-1 gap-0.5">
          {hasStarted(event) && <Badge label={t('community.event.past')} />}
          <Text variant="bodyStrong">{time}</Text>
          <Text variant="secondary">
            {date} · {location}
          </Text>
          {deviceTime && (
            <Text variant="secondary" color="textMuted">
              {t('community.event.deviceTime', { time: deviceTime })}
            </Text>
          )}
        </View>
      </Card>
      <MiniMapFrame
        label={t('community.event.openOnMap')}
        onPress={() => showOnMap({ kind: 'position', lat, lng, selectedId: dynamicId })}
      >
        <StaticMap bounds={createBoundsAround(event, RADIUS_METERS)} />
        <EventSquare />
      </MiniMapFrame>
    </View>
  );
}
