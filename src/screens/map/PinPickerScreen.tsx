import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomBar } from '@/components/layout/BottomBar';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { PinMarker } from '@/components/map/markers/PinMarker';
import { PinSuggestions } from '@/components/map/PinSuggestions';
import { PinSummary } from '@/components/map/PinSummary';
import { Button } from '@/components/ui/Button';
import { SearchField } from '@/components/ui/SearchField';
import { useLocateAction } from '@/hooks/map/useLocateAction';
import { usePinPicker } from '@/hooks/map/usePinPicker';
import { parseCoordinates } from '@/lib/geo/coordinates';
import type { ScreenProps } from '@/navigation/types';
import { useServices } from '@/services/services';
import { usePinPickerStore } from '@/stores/pinPickerStore';

const MAP_INSETS = { top: 58, bottom: 0 };

export function PinPickerScreen({ navigation }: ScreenProps<'PinPicker'>) {
  const { t } = useTranslation();
  const { map } = useServices();
  const {
    pin,
    text,
    setText,
    camera,
    movePin,
    movePinToTap,
    movePinToPosition,
    movePinToSettlement,
  } = usePinPicker();
  const { devicePosition, isLocating, locateDevice } = useLocateAction(movePinToPosition);

  function submitText(): void {
    const position = parseCoordinates(text);
    if (position) movePinToPosition(position);
  }

  function confirmPin(): void {
    if (pin) usePinPickerStore.getState().onConfirm?.(pin);
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader title={t('map.pin.title')} />
      <View className="flex-1">
        <map.Surface
          label={t('map.label')}
          requestedBounds={camera.requestedBounds}
          insets={MAP_INSETS}
          devicePosition={devicePosition}
          onBoundsChange={camera.setVisibleBounds}
          onPress={movePinToTap}
        >
          {pin && <PinMarker position={pin} onDragEnd={movePin} />}
        </map.Surface>
        {text === '' && (
          <Button
            label={t('map.pin.useMyPosition')}
            icon={LocateFixed}
            variant="secondary"
            isCompact
            isLoading={isLocating}
            className="absolute bottom-3 right-4 border border-border"
            onPress={locateDevice}
          />
        )}
        <View className="absolute inset-x-4 top-3 max-h-[92%] gap-2">
          <SearchField
            value={text}
            placeholder={t('map.pin.search')}
            onChangeText={setText}
            onSubmitEditing={submitText}
          />
          {text.trim() !== '' && (
            <PinSuggestions
              text={text.trim()}
              onSelectCoordinates={movePinToPosition}
              onSelectSettlement={movePinToSettlement}
            />
          )}
        </View>
      </View>
      <BottomBar>
        <PinSummary pin={pin} />
        <Button label={t('map.pin.confirm')} disabled={!pin} onPress={confirmPin} />
      </BottomBar>
    </Screen>
  );
}
