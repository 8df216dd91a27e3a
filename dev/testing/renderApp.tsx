import { onlineManager } from '@tanstack/react-query';
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';

import { httpClient } from '@/api/client';
import { createQueryClient } from '@/api/queryDefaults';
import { App } from '@/App';
import { navigationRef } from '@/navigation/RootStack';
import type { RootRoutes, TabRoutes } from '@/navigation/types';

import type { FakeApi } from './FakeApi';
import { createFakeServices } from './fakeServices';

type StackRoute = {
  [Name in keyof RootRoutes]: { name: Name; params?: RootRoutes[Name] };
}[keyof RootRoutes];

interface RenderOptions {
  api: FakeApi;
  tab?: keyof TabRoutes;
  /** The screen to open first. No tab is mounted under it. */
  route?: StackRoute;
  services?: ReturnType<typeof createFakeServices>;
}

/** Renders the whole app against `api` and fake services. */
export async function renderApp({
  api,
  tab = 'Discover',
  route = { name: 'Tabs', params: { screen: tab } },
  services = createFakeServices(),
}: RenderOptions) {
  httpClient.defaults.adapter = api.adapter;
  onlineManager.setOnline(true);
  const queryClient = createQueryClient();
  const { queries, mutations } = queryClient.getDefaultOptions();
  // An infinite gcTime starts no timer that would outlive the test.
  queryClient.setDefaultOptions({
    queries: { ...queries, retry: false, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  render(
    <App
      services={services}
      queryClient={queryClient}
      initialNavigationState={{ routes: [route] }}
    />,
  );
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return { user: userEvent.setup(), services, queryClient, unmount: screen.unmount };
}

export function setDeviceOnline(isOnline: boolean): void {
  act(() => onlineManager.setOnline(isOnline));
}

export function getCurrentRoute() {
  return navigationRef.getCurrentRoute();
}
