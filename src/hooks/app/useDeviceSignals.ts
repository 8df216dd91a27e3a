import {
  addEventListener as addNetworkListener,
  configure as configureNetInfo,
} from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Tells TanStack Query when the device goes offline and when the app returns to the foreground. */
export function useDeviceSignals(): void {
  useEffect(() => {
    // By default, NetInfo polls a Google address on iOS.
    configureNetInfo({ reachabilityShouldRun: () => false });
    const removeNetworkListener = addNetworkListener(({ isConnected }) =>
      onlineManager.setOnline(isConnected !== false),
    );
    const appStateSubscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => {
      removeNetworkListener();
      appStateSubscription.remove();
    };
  }, []);
}
