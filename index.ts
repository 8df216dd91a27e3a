import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { createQueryClient } from './src/api/queryDefaults';
import { App } from './src/App';
import { nativeServices } from './src/services/nativeServices';

void preventAutoHideAsync();

const queryClient = createQueryClient();

registerRootComponent(() => createElement(App, { services: nativeServices, queryClient }));
