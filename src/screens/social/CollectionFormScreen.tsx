import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createCollectionDetailQuery } from '@/api/collections';
import type { Schemas } from '@/api/types';
import { CollectionForm } from '@/components/collections/CollectionForm';
import { QueryScreen } from '@/components/layout/QueryScreen';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import type { ScreenProps } from '@/navigation/types';
import { showToast } from '@/stores/feedbackStore';

function EditForm({ collectionId, onSaved }: { collectionId: string; onSaved: () => void }) {
  const query = useQuery(createCollectionDetailQuery(collectionId));
  const skeleton = (
    <View className="px-4">
      <RowsSkeleton />
    </View>
  );
  return (
    <QueryScreen query={query} skeleton={skeleton}>
      {(collection) => <CollectionForm collection={collection} onSaved={onSaved} />}
    </QueryScreen>
  );
}

export function CollectionFormScreen({ route, navigation }: ScreenProps<'CollectionForm'>) {
  const { t } = useTranslation();
  const { collectionId, initialItem } = route.params ?? {};

  function leaveNewForm({ id, title }: Schemas['CollectionDetail']): void {
    if (initialItem) {
      showToast(t('social.picker.added', { title }));
      navigation.goBack();
    } else {
      navigation.replace('CollectionDetail', { collectionId: id });
    }
  }

  return collectionId ? (
    <EditForm collectionId={collectionId} onSaved={() => navigation.goBack()} />
  ) : (
    <CollectionForm initialItem={initialItem} onSaved={leaveNewForm} />
  );
}
