import type { LucideIcon } from 'lucide-react-native';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLightFormatters } from '@/hooks/light/useLightFormatters';
import type { DayLight, HalfDayLight } from '@/lib/solar/dayLight';

interface TileProps {
  icon: LucideIcon;
  label: string;
  title: string;
  children: ReactNode;
}

function Tile({ icon, label, title, children }: TileProps) {
  return (
    <View accessible className="grow gap-0.5 rounded-input bg-surfaceRaised p-3">
      <View className="flex-row items-center gap-1.5">
        <Icon icon={icon} size={15} color="accentText" />
        <Text variant="secondary" color="textMuted" className="shrink">
          {label}
        </Text>
      </View>
      <Text variant="cardTitle">{title}</Text>
      {children}
    </View>
  );
}

interface GoldenHourTilesProps {
  dayLight: DayLight;
  timeZone: string;
  isToday: boolean;
}

export const GoldenHourTiles = memo(function GoldenHourTiles({
  dayLight: { polarState, morning, evening, goldenIntervals },
  timeZone,
  isToday,
}: GoldenHourTilesProps) {
  const { t } = useTranslation();
  const { formatLocalTime, formatRange } = useLightFormatters(timeZone);

  function renderCrossing(labelKey: 'sunrise' | 'sunset', { horizonCrossing }: HalfDayLight) {
    return (
      horizonCrossing !== null && (
        <Text variant="secondary" color="textMuted">
          {t(`light.${labelKey}`)} {formatLocalTime(horizonCrossing)}
        </Text>
      )
    );
  }

  function renderBlueHour({ blueHour }: HalfDayLight) {
    return (
      blueHour && (
        <Text variant="secondary" color="blueHour">
          {t('light.blueRange', { range: formatRange(blueHour) })}
        </Text>
      )
    );
  }

  if (polarState || !morning.goldenHour || !evening.goldenHour) {
    // During polar day, the later interval is the coming night's.
    const lowLight = goldenIntervals.at(-1);
    return (
      <Tile
        icon={SunMoon}
        label={t(`light.${polarState ?? 'polarDay'}`)}
        title={t(isToday ? 'light.noGoldenToday' : 'light.noGoldenOnDate')}
      >
        {lowLight && (
          <Text variant="secondary" color="accentText">
            {t('light.lowLight', { range: formatRange(lowLight) })}
          </Text>
        )}
        {renderBlueHour(morning)}
        {morning.blueHour?.start !== evening.blueHour?.start && renderBlueHour(evening)}
      </Tile>
    );
  }
  if (goldenIntervals.length === 1) {
    return (
      <Tile icon={Sun} label={t('light.allDay')} title={formatRange(morning.goldenHour)}>
        {renderCrossing('sunrise', morning)}
        {renderCrossing('sunset', evening)}
        {renderBlueHour(morning)}
        {renderBlueHour(evening)}
      </Tile>
    );
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      <Tile icon={Sunrise} label={t('light.morning')} title={formatRange(morning.goldenHour)}>
        {renderCrossing('sunrise', morning)}
        {renderBlueHour(morning)}
      </Tile>
      <Tile icon={Sunset} label={t('light.evening')} title={formatRange(evening.goldenHour)}>
        {renderCrossing('sunset', evening)}
        {renderBlueHour(evening)}
      </Tile>
    </View>
  );
});
