import { CollectionDetailScreen } from '@/screens/social/CollectionDetailScreen';
import { CollectionFormScreen } from '@/screens/social/CollectionFormScreen';

import { RootStack } from '../RootStack';

export type SocialRoutes = {
  CollectionDetail: { collectionId: string };
  CollectionForm: { collectionId?: string } | undefined;
};

export const socialPaths = {
  CollectionDetail: 'collections/:collectionId',
};

export const socialScreens = (
  <>
    <RootStack.Screen name="CollectionDetail" component={CollectionDetailScreen} />
    <RootStack.Screen name="CollectionForm" component={CollectionFormScreen} />
  </>
);
