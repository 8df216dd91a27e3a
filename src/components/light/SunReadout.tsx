import Camera from 'lucide-react-native/icons/camera';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useLightFormatters } from '@/hooks/light/useLightFormatters';
import type { LightPlan } from '@/hooks/light/useLightPlan';
import { findCompassPoint } from '@/lib/compass';
import { formatInteger } from '@/lib/formatInteger';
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
    <View className="min-h-11 flex-row items-center gap-2">
      <View className="flex-1">
        <Text variant="bodyStrong" color={PHASE_COLORS[phase]}>
          {formatLocalTime(plan.instant)} · {t(`light.phases.${phase}`)}
        </Text>
        <Text variant="secondary" color="textMuted">
          {t('light.sunPosition', {
            elevation: formatInteger(sun.elevation),
            direction: t(`spots.compass.${findCompassPoint(sun.azimuth)}`),
          })}
        </Text>
      </View>
      {lighting && (
        <View>
          <Badge icon={Camera} label={t(`light.lighting.${lighting}`)} variant="accent" />
        </View>
      )}
      {!plan.isLive && (
        <IconButton
          icon={RotateCcw}
          label={t('light.backToNow')}
          onPress={() => plan.selectDate(null)}
        />
      )}
    </View>
  );
}
