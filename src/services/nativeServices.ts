import { nativeKeyStoreService } from './keyStore/nativeKeyStoreService';
import { nativeLocationService } from './location/nativeLocationService';
import { nativeMapService } from './map/nativeMapService';
import { nativeMediaService } from './media/nativeMediaService';
import { nativePushService } from './push/nativePushService';
import type { Services } from './services';

export const nativeServices: Services = {
  map: nativeMapService,
  location: nativeLocationService,
  keyStore: nativeKeyStoreService,
  media: nativeMediaService,
  push: nativePushService,
};
