import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useRegionLabel } from '@/hooks/map/useRegionLabel';
import type { Position } from '@/lib/geo/bounds';
import { formatCoordinates } from '@/lib/geo/coordinates';

function SummaryRow({ title, detail }: { title: string; detail: string }) {
  return (
    <View aria-live="polite" className="min-h-16 flex-row items-center gap-3">
      <View className="h-11 w-11 items-center justify-center rounded-full bg-accentSoft">
        <Icon icon={MapPin} color="accentText" />
      </View>
      <View className="flex-1">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="secondary" color="textMuted" numberOfLines={2}>
          {detail}
        </Text>
      </View>
    </View>
  );
}

function PinPositionSummary({ pin }: { pin: Position }) {
  const { t } = useTranslation();
  const regionLabel = useRegionLabel(pin);
  return (
    <SummaryRow title={formatCoordinates(pin)} detail={regionLabel ?? t('map.pin.moveHint')} />
  );
}

export function PinSummary({ pin }: { pin: Position | null }) {
  const { t } = useTranslation();
  if (pin) return <PinPositionSummary pin={pin} />;
  return <SummaryRow title={t('map.pin.emptyTitle')} detail={t('map.pin.emptyHint')} />;
}
