import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createNearbySpotsQuery } from '@/api/spots';
import type { Schemas } from '@/api/types';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/common/useFormatters';
import { spotTypeIcons } from '@/theme/spotTypeIcons';
import { spotTypeColors } from '@/theme/tokens';

const SUGGESTION_COUNT = 3;

interface NearbySpotSuggestionsProps {
  position: { lat: number; lng: number };
  onSelect: (spot: Schemas['LinkedSpot']) => void;
}

/** The spots nearest to where a photo was taken. Renders nothing until there is one. */
export function NearbySpotSuggestions({ position, onSelect }: NearbySpotSuggestionsProps) {
  const { t } = useTranslation();
  const { formatMeters } = useFormatters();
  const spots = useQuery(createNearbySpotsQuery(position)).data?.items;
  if (!spots?.length) return null;
  return (
    <View className="pt-1">
      <Text variant="secondary" color="textMuted">
        {t('works.form.nearPhoto')}
      </Text>
      <ChipGroup>
        {spots.slice(0, SUGGESTION_COUNT).map(({ id, name, type, distanceM }) => (
          <Chip
            key={id}
            label={t('works.form.spotAtDistance', { name, distance: formatMeters(distanceM ?? 0) })}
            icon={spotTypeIcons[type]}
            iconTint={spotTypeColors[type]}
            onPress={() => onSelect({ id, name, type })}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
