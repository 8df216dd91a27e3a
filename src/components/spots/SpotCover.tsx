import type { Schemas } from '@/api/types';
import { SpotArtwork } from '@/components/artwork/SpotArtwork';
import { Photo } from '@/components/ui/Photo';

const URL_FIELDS = { thumbnail: 'thumbnailUrl', card: 'cardUrl' } as const;

interface SpotCoverProps {
  spot: Pick<Schemas['SpotSummary'], 'id' | 'type' | 'cover'>;
  size: keyof typeof URL_FIELDS;
}

/** The spot's cover photo, or its type's artwork. Fills its parent. */
export function SpotCover({ spot, size }: SpotCoverProps) {
  if (!spot.cover) return <SpotArtwork type={spot.type} variantKey={spot.id} />;
  return <Photo uri={spot.cover[URL_FIELDS[size]]} blurhash={spot.cover.blurhash} />;
}
