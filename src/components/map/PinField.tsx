import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { FieldFrame } from '@/components/ui/FieldFrame';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createBoundsAround, type Position } from '@/lib/geo/bounds';
import { formatCoordinates } from '@/lib/geo/coordinates';
import { usePinPickerStore } from '@/stores/pinPickerStore';

import { PinMarker } from './markers/PinMarker';
import { StaticMap } from './StaticMap';

const RADIUS_METERS = 300;

interface PinFieldProps {
  label: string;
  value: Position | null;
  error?: string;
  onChange: (position: Position) => void;
}

/** A form field that shows its pin on a small map, and opens the pin picker. */
export function PinField({ label, value, error, onChange }: PinFieldProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const valueText = value ? formatCoordinates(value) : t('map.pin.choose');

  function openPicker(): void {
    Keyboard.dismiss();
    usePinPickerStore.setState({ initialPosition: value, onConfirm: onChange });
    navigation.navigate('PinPicker');
  }

  return (
    <FieldFrame label={label} error={error}>
      <Touchable
        aria-label={`${label}: ${valueText}`}
        className={clsx(
          'overflow-hidden rounded-input border bg-surface',
          error ? 'border-danger' : 'border-inputBorder',
        )}
        onPress={openPicker}
      >
        {value && (
          <View className="h-32">
            <StaticMap bounds={createBoundsAround(value, RADIUS_METERS)}>
              <PinMarker position={value} />
            </StaticMap>
          </View>
        )}
        <View className="min-h-14 flex-row items-center gap-3 px-4 py-2">
          <Icon icon={MapPin} color="accentText" />
          <Text className="flex-1">{valueText}</Text>
          {value && (
            <Text variant="secondaryStrong" color="accentText">
              {t('map.pin.change')}
            </Text>
          )}
        </View>
      </Touchable>
    </FieldFrame>
  );
}
