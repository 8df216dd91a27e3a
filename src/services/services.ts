import { createContext, useContext } from 'react';

import type { KeyStoreService } from './keyStore/types';
import type { LocationService } from './location/types';
import type { MapService } from './map/types';
import type { MediaService } from './media/types';
import type { PushService } from './push/types';

/** What a browser or a test cannot do as a phone does. Each entry point passes in its own. */
export interface Services {
  map: MapService;
  location: LocationService;
  keyStore: KeyStoreService;
  media: MediaService;
  push: PushService;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
