import Layers from 'lucide-react-native/icons/layers';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CollectionList } from '@/components/collections/CollectionList';

import { NoResults } from './NoResults';

export function CollectionsSegment({
  query,
  onClearQuery,
}: {
  query: string;
  onClearQuery: () => void;
}) {
  const { t } = useTranslation();
  return (
    <CollectionList
      q={query || undefined}
      header={<View className="h-1.5" />}
      emptyState={
        <NoResults
          empty={{
            icon: Layers,
            title: t('discover.empty.collections'),
            message: t('discover.empty.collectionsHint'),
          }}
          query={query}
          onClearQuery={onClearQuery}
        />
      }
    />
  );
}
