import { createFakeKeyStoreService } from './fakes/fakeKeyStoreService';
import { createFakeLocationService } from './fakes/fakeLocationService';
import { createFakeMapService } from './fakes/fakeMapService';
import { createFakeMediaService } from './fakes/fakeMediaService';
import { createFakePushService } from './fakes/fakePushService';

export function createFakeServices() {
  return {
    map: createFakeMapService(),
    location: createFakeLocationService(),
    keyStore: createFakeKeyStoreService(),
    media: createFakeMediaService(),
    push: createFakePushService(),
  };
}
