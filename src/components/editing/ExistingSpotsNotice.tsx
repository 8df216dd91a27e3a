import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { createNearbySpotsQuery } from '@/api/spots';
import { SpotRow } from '@/components/spots/SpotRow';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Position } from '@/lib/geo/bounds';

const DUPLICATE_RADIUS_M = 100;
const MAX_SPOT_COUNT = 3;

/** Mentions the spots that already stand at the pin, before another is published. */
export function ExistingSpotsNotice({ position }: { position: Position }) {
  const { t } = useTranslation();
  const { data } = useQuery(createNearbySpotsQuery({ ...position, radiusM: DUPLICATE_RADIUS_M }));
  if (!data?.items.length) return null;
  return (
    <Card className="gap-1 px-4 py-3">
      <Text variant="secondary" color="accentText">
        {t('editing.existingSpots', { count: data.items.length })}
      </Text>
      {data.items.slice(0, MAX_SPOT_COUNT).map((spot) => (
        <SpotRow key={spot.id} spot={spot} />
      ))}
    </Card>
  );
}
