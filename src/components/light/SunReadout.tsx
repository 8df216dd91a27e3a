import Camera from 'lucide-react-native/icons/camera';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { useLightFormatters } from '@/hooks/light/useLightFormatters';
import type { LightPlan } from '@/hooks/light/useLightPlan';
import { findCompassPoint } from '@/lib/compass';
import { getLightPhase, getSubjectLighting } from '@/lib/solar/lighting';

const PHASE_COLORS = {
  daylight: 'text',
  golden: 'accentText',
  blue: 'blueHour',
  twilight: 'text',
  night: 'text',
} as const;

interface SunReadoutProps {
  plan: LightPlan;
  shootingDirection: number | null;
}

/** The light at the time that the chart has selected. */
export function SunReadout({ plan, shootingDirection }: SunReadoutProps) {
  const { t } = useTranslation();
  const { formatLocalTime } = useLightFormatters(plan.timeZone);
  const { sun } = plan;
  const phase = getLightPhase(sun.elevation);
  const lighting = shootingDirection === null ? null : getSubjectLighting(sun, shootingDirection);
  return (
    <View>
      <View className="min-h-11 flex-row items-center justify-between gap-2">
        <Text variant="bodyStrong" color={PHASE_COLORS[phase]} className="shrink tabular-nums">
          {formatLocalTime(plan.instant)} · {t(`light.phases.${phase}`)}
        </Text>
        {!plan.isLive && (
          <Chip label={t('light.now')} icon={RotateCcw} onPress={() => plan.selectDate(null)} />
        )}
      </View>
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="secondary" color="textMuted" className="shrink">
          {t('light.sunPosition', {
            elevation: Math.round(sun.elevation),
            direction: t(`spots.compass.${findCompassPoint(sun.azimuth)}`),
          })}
        </Text>
        {lighting && (
          <Badge
            icon={Camera}
            label={t(`light.lighting.${lighting}`)}
            variant={lighting === 'unlit' ? 'neutral' : 'accent'}
          />
        )}
      </View>
    </View>
  );
}
