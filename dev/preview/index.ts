import './preview.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createQueryClient } from '@/api/queryDefaults';
import { App } from '@/App';
import type { Services } from '@/services/services';

import { browserKeyStoreService } from './keyStore/browserKeyStoreService';
import { browserLocationService } from './location/browserLocationService';
import { browserMapService } from './map/browserMapService';
import { browserMediaService } from './media/browserMediaService';
import { browserPushService } from './push/browserPushService';

const services: Services = {
  map: browserMapService,
  location: browserLocationService,
  keyStore: browserKeyStoreService,
  media: browserMediaService,
  push: browserPushService,
};
const queryClient = createQueryClient();

registerRootComponent(() => createElement(App, { services, queryClient }));
