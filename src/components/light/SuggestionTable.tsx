import type { LucideIcon } from 'lucide-react-native';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import Cloudy from 'lucide-react-native/icons/cloudy';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sunset from 'lucide-react-native/icons/sunset';
import Umbrella from 'lucide-react-native/icons/umbrella';
import Wind from 'lucide-react-native/icons/wind';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLightFormatters } from '@/hooks/light/useLightFormatters';
import { useWeatherFormatters } from '@/hooks/light/useWeatherFormatters';
import type { Suggestion } from '@/lib/weather/suggestions';

const ICONS: Record<Suggestion['id'], LucideIcon> = {
  colourfulSky: Sunset,
  darkSky: Sparkles,
  softLight: Cloudy,
  fog: CloudFog,
  wind: Wind,
  rain: Umbrella,
  ice: Snowflake,
  storm: Zap,
};
const KIND_COLORS = { shooting: 'accentText', travel: 'blueHour' } as const;

interface SuggestionTableProps {
  suggestions: Suggestion[];
  timeZone: string;
}

export function SuggestionTable({ suggestions, timeZone }: SuggestionTableProps) {
  const { t } = useTranslation();
  const { formatLocalTime, formatRange, formatWeekday } = useLightFormatters(timeZone);
  const { formatWind } = useWeatherFormatters();

  function formatPeriod({ start, end }: Suggestion): string {
    const [firstDay, lastDay] = [formatWeekday(start), formatWeekday(end)];
    if (firstDay === lastDay) return `${firstDay} ${formatRange({ start, end })}`;
    return `${firstDay} ${formatLocalTime(start)} – ${lastDay} ${formatLocalTime(end)}`;
  }

  if (suggestions.length === 0) {
    return (
      <Text variant="secondary" color="textMuted">
        {t('light.forecast.noSuggestions')}
      </Text>
    );
  }
  return (
    <View role="list" className="gap-3">
      {suggestions.map((suggestion) => {
        const { id, kind, cloudPct, maxWindKph } = suggestion;
        return (
          <View key={id} accessible role="listitem" className="flex-row gap-3">
            <View className="h-9 w-9 items-center justify-center rounded-full bg-surfaceRaised">
              <Icon icon={ICONS[id]} size={18} color={KIND_COLORS[kind]} />
            </View>
            <View className="flex-1">
              <Text variant="badge" color={KIND_COLORS[kind]}>
                {t(`light.forecast.${kind}`)} · {formatPeriod(suggestion)}
              </Text>
              <Text variant="bodyStrong">{t(`light.suggestions.${id}.title`)}</Text>
              <Text variant="secondary" color="textMuted">
                {t(`light.suggestions.${id}.reason`, {
                  cloud: cloudPct,
                  wind: formatWind(maxWindKph),
                })}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}
