import { useNavigation, useRoute } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SelectField } from '@/components/ui/SelectField';
import { TextButton } from '@/components/ui/TextButton';
import type { WorkFormControl } from '@/hooks/works/workFormSchema';
import type { ScreenProps } from '@/navigation/types';
import { spotTypeIcons } from '@/theme/spotTypeIcons';

import { NearbySpotSuggestions } from './NearbySpotSuggestions';

export function SpotLinkField({ control }: { control: WorkFormControl }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pickedSpot = useRoute<ScreenProps<'WorkForm'>['route']>().params?.pickedSpot;
  const { field, fieldState } = useController({ control, name: 'spot' });
  const { value: spot, onChange } = field;
  const media = useWatch({ control, name: 'media' });
  const position = media.find(({ metadata }) => metadata.position)?.metadata.position;

  useEffect(() => {
    if (pickedSpot) onChange(pickedSpot);
  }, [pickedSpot, onChange]);

  return (
    <View className="gap-1">
      <SelectField
        label={t('works.fields.spot')}
        value={spot?.name ?? null}
        placeholder={t('works.form.chooseSpot')}
        error={fieldState.error?.message}
        icon={spot ? spotTypeIcons[spot.type] : MapPin}
        onPress={() => navigation.navigate('WorkSpotPicker')}
      />
      {spot && (
        <View className="-mb-3 self-end">
          <TextButton label={t('works.form.removeSpot')} onPress={() => onChange(null)} />
        </View>
      )}
      {!spot && position && <NearbySpotSuggestions position={position} onSelect={onChange} />}
    </View>
  );
}
