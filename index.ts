import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { createQueryCache } from './src/api/queryCache';
import { App } from './src/App';
import { nativeServices } from './src/services/nativeServices';

void preventAutoHideAsync();

const queryCache = createQueryCache();

registerRootComponent(() => createElement(App, { services: nativeServices, queryCache }));
