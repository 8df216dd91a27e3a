import type { Schemas } from '@/api/types';
import { SpotCover } from '@/components/spots/SpotCover';

type ItemCoverProps = Schemas['CollectionThumbnail'] & { size: 'card' | 'thumbnail' };

/** Fills its parent with a spot's or a work's cover. A work has no type, but always a photo. */
export function ItemCover({ itemId, cover, spotType, size }: ItemCoverProps) {
  return <SpotCover spot={{ id: itemId, type: spotType ?? 'other', cover }} size={size} />;
}
