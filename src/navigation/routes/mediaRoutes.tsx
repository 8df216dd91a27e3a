import type { Schemas } from '@/api/types';
import { MediaViewerScreen } from '@/screens/media/MediaViewerScreen';

import { RootStack } from '../RootStack';

export type MediaRoutes = {
  MediaViewer: { media: Schemas['MediaDetail'][]; initialIndex: number };
};

export const mediaScreens = (
  <RootStack.Screen
    name="MediaViewer"
    component={MediaViewerScreen}
    // The back swipe would take the gesture that turns a page.
    options={{ animation: 'fade', gestureEnabled: false }}
  />
);
