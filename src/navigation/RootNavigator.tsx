import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer, type InitialState } from '@react-navigation/native';

import { MessagingConnection } from '@/components/messages/MessagingConnection';
import { ReportSheetHost } from '@/components/moderation/ReportSheetHost';
import { OfflineSpotSync } from '@/components/offline/OfflineSpotSync';
import { createNavigationTheme } from '@/theme/libraryThemes';
import { useTheme } from '@/theme/theme';

import { linking } from './linking';
import { navigationRef, RootStack } from './RootStack';
import { accountScreens } from './routes/accountRoutes';
import { communityScreens } from './routes/communityRoutes';
import { editingScreens } from './routes/editingRoutes';
import { mapScreens } from './routes/mapRoutes';
import { mediaScreens } from './routes/mediaRoutes';
import { messageScreens } from './routes/messageRoutes';
import { socialScreens } from './routes/socialRoutes';
import { spotScreens } from './routes/spotRoutes';
import { workScreens } from './routes/workRoutes';
import { TabNavigator } from './TabNavigator';

export function RootNavigator({ initialState }: { initialState?: InitialState }) {
  const theme = useTheme();
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={createNavigationTheme(theme)}
      initialState={initialState}
      documentTitle={{ formatter: () => 'Standpoint' }}
    >
      <BottomSheetModalProvider>
        {/* No screen is a native modal: iOS would draw it above sheets, dialogs and toasts. */}
        <RootStack.Navigator screenOptions={{ headerShown: false }}>
          <RootStack.Screen name="Tabs" component={TabNavigator} />
          {accountScreens}
          {communityScreens}
          {editingScreens}
          {mapScreens}
          {mediaScreens}
          {messageScreens}
          {socialScreens}
          {spotScreens}
          {workScreens}
        </RootStack.Navigator>
        <MessagingConnection />
        <OfflineSpotSync />
        <ReportSheetHost />
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
