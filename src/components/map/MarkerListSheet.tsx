import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_MARKER_SPOT_IDS as PAGE_SIZE } from '@/api/map';
import type { Schemas } from '@/api/types';
import { EventPreviewCard } from '@/components/community/EventPreviewCard';
import { InlineError } from '@/components/layout/InlineError';
import { SpotRow } from '@/components/spots/SpotRow';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { useMarkerSpots } from '@/hooks/map/useMarkerSpots';

export interface MarkerListing {
  scope: 'inView' | 'sharedPosition';
  markers: Schemas['Marker'][];
  isTruncated: boolean;
}

function MarkerPage({ markers }: Pick<MarkerListing, 'markers'>) {
  const { data: spots, error, refetch } = useMarkerSpots(markers);
  if (!spots) {
    return error ? (
      <InlineError error={error} onRetry={refetch} />
    ) : (
      <RowsSkeleton rowCount={markers.length} />
    );
  }
  return markers.map(({ id, kind }) => {
    const spot = spots.find((item) => item.id === id);
    if (kind === 'spot') return spot && <SpotRow key={id} spot={spot} />;
    return (
      <View key={id} className="py-1.5">
        <EventPreviewCard dynamicId={id} />
      </View>
    );
  });
}

export function MarkerListSheet({
  scope,
  markers,
  isTruncated,
  onClose,
}: MarkerListing & { onClose: () => void }) {
  const { t } = useTranslation();
  const [pageCount, setPageCount] = useState(1);
  const size = isTruncated
    ? t('map.markers.minimumCount', { size: markers.length })
    : markers.length;
  return (
    <Sheet title={t(`map.list.${scope}Title`, { size })} onClose={onClose}>
      <View className="gap-2 px-4">
        {isTruncated && scope === 'inView' && (
          <Notice icon={ZoomIn} text={t('map.list.truncated')} />
        )}
        <View>
          {Array.from({ length: pageCount }, (_, index) => (
            <MarkerPage
              key={index}
              markers={markers.slice(index * PAGE_SIZE, (index + 1) * PAGE_SIZE)}
            />
          ))}
        </View>
        {pageCount * PAGE_SIZE < markers.length && (
          <Button
            label={t('map.list.showMore')}
            variant="secondary"
            isCompact
            onPress={() => setPageCount(pageCount + 1)}
          />
        )}
      </View>
    </Sheet>
  );
}
