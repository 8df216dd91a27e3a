import type { DynamicCategory } from '@/api/dynamics';
import { AccountGate } from '@/components/accounts/AccountGate';
import { DynamicDetailScreen } from '@/screens/community/DynamicDetailScreen';
import { DynamicFormScreen } from '@/screens/community/DynamicFormScreen';
import { ModerationScreen } from '@/screens/community/ModerationScreen';

import { RootStack } from '../RootStack';

export type CommunityRoutes = {
  DynamicDetail: { dynamicId: string };
  DynamicForm: { category?: DynamicCategory } | undefined;
  Moderation: undefined;
};

export const communityPaths = {
  DynamicDetail: 'posts/:dynamicId',
  Moderation: 'moderation',
};

export const communityScreens = (
  <>
    <RootStack.Screen name="DynamicDetail" component={DynamicDetailScreen} />
    <RootStack.Screen name="DynamicForm" component={DynamicFormScreen} />
    <RootStack.Screen name="Moderation">
      {() => <AccountGate>{() => <ModerationScreen />}</AccountGate>}
    </RootStack.Screen>
  </>
);
