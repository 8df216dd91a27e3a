import { FlashList } from '@shopify/flash-list';
import { clsx } from 'clsx';
import Cloud from 'lucide-react-native/icons/cloud';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Icon } from '@/components/ui/Icon';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { useLightFormatters } from '@/hooks/light/useLightFormatters';
import { useWeatherFormatters } from '@/hooks/light/useWeatherFormatters';
import type { Position } from '@/lib/geo/bounds';
import { findBandIntervals, GOLDEN_BAND } from '@/lib/solar/elevationBands';
import { getMidpoint, HOUR_MS } from '@/lib/solar/interval';
import { getLocalDate } from '@/lib/solar/localTime';
import { getSunPosition } from '@/lib/solar/sunPosition';

import { ConditionIcon } from './ConditionIcon';

const MISSING_VALUE = '–';
const COMPACT_TEXT = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE };

interface HourlyStripProps {
  hours: Schemas['ForecastHour'][];
  position: Position;
  timeZone: string;
}

/** One column for each hour. Those that overlap a golden hour are tinted. */
export function HourlyStrip({ hours, position, timeZone }: HourlyStripProps) {
  const { t } = useTranslation();
  const { formatLocalTime, formatWeekday } = useLightFormatters(timeZone);
  const { formatTemperature } = useWeatherFormatters();

  function renderHour({ time, condition, tempC, cloudPct }: Schemas['ForecastHour']) {
    const start = Date.parse(time);
    const range = { start, end: start + HOUR_MS };
    const isGolden = findBandIntervals(position, GOLDEN_BAND, range).length > 0;
    const startsDay = getLocalDate(start, timeZone) !== getLocalDate(start - HOUR_MS, timeZone);
    const temperature = tempC === null ? MISSING_VALUE : formatTemperature(tempC);
    const labelParts = [
      `${formatWeekday(start)} ${formatLocalTime(start)}`,
      isGolden && t('light.goldenHour'),
      condition && t(`light.weather.conditions.${condition}`),
      temperature,
      cloudPct !== null && t('light.weather.cloud', { percent: cloudPct }),
    ];
    return (
      <View
        accessible
        role="img"
        aria-label={labelParts.filter(Boolean).join(', ')}
        className={clsx(
          'mr-1 w-[54px] items-center gap-1.5 rounded-thumbnail py-2.5',
          isGolden ? 'bg-accentSoft' : 'bg-transparent',
        )}
      >
        <Text variant="badge" color={startsDay ? 'text' : 'textMuted'} {...COMPACT_TEXT}>
          {startsDay ? formatWeekday(start) : formatLocalTime(start)}
        </Text>
        <View className="h-5">
          {condition && (
            <ConditionIcon
              condition={condition}
              sunElevation={getSunPosition(position, getMidpoint(range)).elevation}
              size={20}
            />
          )}
        </View>
        <Text variant="bodyStrong" {...COMPACT_TEXT}>
          {temperature}
        </Text>
        <View className="flex-row items-center gap-0.5">
          <Icon icon={Cloud} size={10} color="textMuted" />
          <Text variant="tab" color="textMuted" {...COMPACT_TEXT}>
            {cloudPct === null ? MISSING_VALUE : `${cloudPct}%`}
          </Text>
        </View>
      </View>
    );
  }

  return (
    <View className="-mx-4">
      <FlashList
        horizontal
        data={hours}
        keyExtractor={({ time }) => time}
        renderItem={({ item }) => renderHour(item)}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: 8 }}
      />
    </View>
  );
}
