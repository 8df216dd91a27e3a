import './theme/global.css';

import type { InitialState } from '@react-navigation/native';
import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmationHost } from './components/app/ConfirmationHost';
import { CrashBoundary } from './components/app/CrashBoundary';
import { ToastHost } from './components/app/ToastHost';
import { useDeviceSignals } from './hooks/app/useDeviceSignals';
import { useIsDarkTheme } from './hooks/app/useIsDarkTheme';
import { useStartup } from './hooks/app/useStartup';
import { useReactionRefresh } from './hooks/reactions/useReactionRefresh';
import { LocaleProvider } from './i18n/LocaleProvider';
import { RootNavigator } from './navigation/RootNavigator';
import { ServicesContext, type Services } from './services/services';
import { ThemeProvider } from './theme/ThemeProvider';

interface AppProps {
  services: Services;
  queryClient: QueryClient;
  initialNavigationState?: InitialState;
}

function AppContent({ initialNavigationState }: Pick<AppProps, 'initialNavigationState'>) {
  const isDark = useIsDarkTheme();
  const isReady = useStartup();
  useDeviceSignals();
  useReactionRefresh();
  if (!isReady) return null;
  return (
    <LocaleProvider>
      <ThemeProvider isDark={isDark}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        <CrashBoundary>
          <RootNavigator initialState={initialNavigationState} />
        </CrashBoundary>
        <ToastHost />
        <ConfirmationHost />
      </ThemeProvider>
    </LocaleProvider>
  );
}

export function App({ services, queryClient, initialNavigationState }: AppProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              <AppContent initialNavigationState={initialNavigationState} />
            </QueryClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
