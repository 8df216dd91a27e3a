import { useFonts } from 'expo-font';
import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { useRestoredAccount } from '@/hooks/accounts/useRestoredAccount';
import { useDraftStore } from '@/stores/draftStore';
import { useMapViewStore } from '@/stores/mapViewStore';
import { useSettingsStore } from '@/stores/settingsStore';
import { useTranslationStore } from '@/stores/translationStore';
import { fontAssets } from '@/theme/fonts';

const STARTUP_STORES = [useTranslationStore, useSettingsStore, useDraftStore, useMapViewStore];

/** Loads what the first frame depends on, then hides the splash screen and returns true. */
export function useStartup(): boolean {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isAccountRestored = useRestoredAccount();
  const [areStoresLoaded, setAreStoresLoaded] = useState(false);
  const isReady = (areFontsLoaded || fontError !== null) && isAccountRestored && areStoresLoaded;

  useEffect(() => {
    const loads = STARTUP_STORES.map((store) => store.persist.rehydrate());
    void Promise.all(loads).then(() => setAreStoresLoaded(true));
  }, []);

  useEffect(() => {
    if (isReady) void hideSplashScreen();
  }, [isReady]);

  return isReady;
}
