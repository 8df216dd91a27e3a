import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useForecast } from '@/hooks/light/useForecast';

import { CardFootnote } from './CardFootnote';
import { HourlyStrip } from './HourlyStrip';
import { SuggestionTable } from './SuggestionTable';

interface ForecastCardProps {
  spot: Schemas['SpotSummary'];
  timeZone: string;
}

export const ForecastCard = memo(function ForecastCard({ spot, timeZone }: ForecastCardProps) {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const { query, hours, suggestions } = useForecast(spot);
  const forecast = hours.length > 0 ? query.data : undefined;
  return (
    <Card>
      <View className="gap-3 p-4">
        <Text role="heading" variant="cardTitle">
          {t('light.forecast.title')}
        </Text>
        {query.isPending && (
          <SkeletonGroup className="gap-3">
            <Skeleton className="h-[110px] rounded-thumbnail" />
            <Skeleton className="h-14 rounded-thumbnail" />
          </SkeletonGroup>
        )}
        {!query.isPending && !forecast && (
          <View className="-my-2 flex-row items-center gap-3">
            <Text variant="secondary" color="textMuted" className="flex-1">
              {t('light.forecast.unavailable')}
            </Text>
            <TextButton label={t('common.retry')} onPress={() => query.refetch()} />
          </View>
        )}
        {forecast && <HourlyStrip hours={hours} position={spot} timeZone={timeZone} />}
        {forecast && <SuggestionTable suggestions={suggestions} timeZone={timeZone} />}
      </View>
      {forecast && (
        <CardFootnote
          note={t('light.weather.outdated', { age: formatAge(forecast.fetchedAt) })}
          isSample={forecast.isSample}
        />
      )}
    </Card>
  );
});
