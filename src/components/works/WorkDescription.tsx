import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { HiddenNotice } from '@/components/layout/HiddenNotice';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { InfoBlock } from '@/components/ui/InfoBlock';
import { Text } from '@/components/ui/Text';
import { useOpenSpot } from '@/hooks/spots/useOpenSpot';
import { spotTypeColors } from '@/theme/tokens';

import { CameraCard } from './CameraCard';

/** The caption, linked spot, camera parameters and processing notes. */
export function WorkDescription({ work }: { work: Schemas['WorkDetail'] }) {
  const { t } = useTranslation();
  const openSpot = useOpenSpot();
  const { spot } = work;
  return (
    <View className="gap-3 px-4 pb-2">
      <HiddenNotice status={work.status} />
      {work.caption !== '' && <Text selectable>{work.caption}</Text>}
      {spot && (
        <ChipGroup>
          <Chip
            label={spot.name}
            icon={MapPin}
            iconTint={spotTypeColors[spot.type]}
            trailingIcon={ChevronRight}
            onPress={() => openSpot(spot.id)}
          />
        </ChipGroup>
      )}
      <CameraCard work={work} />
      {work.processing !== '' && (
        <InfoBlock
          icon={SlidersHorizontal}
          title={t('works.fields.processing')}
          text={work.processing}
        />
      )}
    </View>
  );
}
