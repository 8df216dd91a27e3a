import Camera from 'lucide-react-native/icons/camera';
import Clock from 'lucide-react-native/icons/clock';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import TrainFront from 'lucide-react-native/icons/train-front';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InfoBlock } from '@/components/ui/InfoBlock';
import { Text } from '@/components/ui/Text';
import type { SpotTranslationState } from '@/hooks/translation/useSpotTranslation';

const INFO_FIELDS = [
  { name: 'transport', icon: TrainFront },
  { name: 'gearAdvice', icon: Camera },
  { name: 'bestTime', icon: Clock },
  { name: 'tips', icon: Lightbulb },
  { name: 'notes', icon: NotebookPen },
] as const;

/** The description and every info block that has content. */
export function SpotInfo({ translation }: { translation: SpotTranslationState }) {
  const { t } = useTranslation();
  const { displayedSpot: spot, textStyle } = translation;
  return (
    <View>
      {spot.description !== '' && (
        <Text selectable className="pb-4" style={textStyle}>
          {spot.description}
        </Text>
      )}
      {INFO_FIELDS.filter(({ name }) => spot[name] !== '').map(({ name, icon }) => (
        <InfoBlock
          key={name}
          icon={icon}
          title={t(`spots.fields.${name}`)}
          text={spot[name]}
          textStyle={textStyle}
        />
      ))}
    </View>
  );
}
