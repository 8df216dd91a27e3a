import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { useFormatters } from '@/hooks/common/useFormatters';
import type { ItemPreview } from '@/lib/collections/items';

export type CollectionItem = Schemas['SpotSummary'] | Schemas['WorkSummary'];

/** Returns a function that describes a spot or a work in the user's language. */
export function useItemPreview(): (item: CollectionItem) => ItemPreview {
  const { t } = useTranslation();
  const { formatRegion } = useFormatters();
  return (item) => {
    const { id, cover } = item;
    if ('name' in item) {
      return { id, cover, title: item.name, caption: formatRegion(item), spotType: item.type };
    }
    const name = item.author.displayName;
    const title =
      item.caption.split('\n')[0] ||
      item.spot?.name ||
      t('social.collections.untitledWork', { name });
    return { id, cover, title, caption: name, spotType: null };
  };
}
