import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import { invalidateContent } from '@/api/contentCache';
import type { Schemas } from '@/api/types';

export function useOpenNotification(): (notification: Schemas['NotificationDetail']) => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return ({ code, targetType, targetId }) => {
    if (targetId === null) return;
    // A cached copy of the target predates the event.
    invalidateContent(queryClient);
    if (code === 'spot_edited' || code === 'revision_reverted') {
      navigation.navigate('SpotHistory', { spotId: targetId });
    } else if (targetType === 'spot') {
      navigation.navigate('SpotDetail', { spotId: targetId });
    } else if (targetType === 'work') {
      navigation.navigate('WorkDetail', { workId: targetId });
    } else if (targetType === 'collection') {
      navigation.navigate('CollectionDetail', { collectionId: targetId });
    } else if (targetType === 'dynamic') {
      navigation.navigate('DynamicDetail', { dynamicId: targetId });
    }
  };
}
