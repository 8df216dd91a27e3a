import { PinPickerScreen } from '@/screens/map/PinPickerScreen';

import { RootStack } from '../RootStack';

export type MapRoutes = {
  PinPicker: undefined;
};

export const mapScreens = (
  <>
    <RootStack.Screen name="PinPicker" component={PinPickerScreen} />
  </>
);
