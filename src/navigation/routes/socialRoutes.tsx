import type { CommentTarget } from '@/api/comments';
import type { Schemas } from '@/api/types';
import type { ItemPreview } from '@/lib/collections/items';
import { CollectionDetailScreen } from '@/screens/social/CollectionDetailScreen';
import { CollectionFormScreen } from '@/screens/social/CollectionFormScreen';
import { CollectionItemPickerScreen } from '@/screens/social/CollectionItemPickerScreen';
import { CommentsScreen } from '@/screens/social/CommentsScreen';

import { RootStack } from '../RootStack';

export type SocialRoutes = {
  CollectionDetail: { collectionId: string };
  CollectionForm: { collectionId?: string; initialItem?: ItemPreview } | undefined;
  CollectionItemPicker: { itemKind: Schemas['ItemKind'] };
  Comments: CommentTarget & { isComposing?: boolean; replyToId?: string; replyToName?: string };
};

export const socialPaths = {
  CollectionDetail: 'collections/:collectionId',
  Comments: 'comments/:targetType/:targetId',
};

export const socialScreens = (
  <>
    <RootStack.Screen name="CollectionDetail" component={CollectionDetailScreen} />
    <RootStack.Screen name="CollectionForm" component={CollectionFormScreen} />
    <RootStack.Screen name="CollectionItemPicker" component={CollectionItemPickerScreen} />
    <RootStack.Screen
      name="Comments"
      component={CommentsScreen}
      getId={({ params }) => params.targetId}
    />
  </>
);
