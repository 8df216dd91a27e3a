import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

/** The data's licence, CC BY 4.0, requires this link beside it. */
const WEATHER_SOURCE_URL = 'https://open-meteo.com';

interface CardFootnoteProps {
  note?: string;
  /** Undefined when the card shows no weather. */
  isSample: boolean | undefined;
}

/** The foot of a card: `note`, and the source of the card's weather. */
export function CardFootnote({ note, isSample }: CardFootnoteProps) {
  const { t } = useTranslation();
  const notes = [note, isSample && t('light.weather.sample')].filter(Boolean);
  return (
    <View className="min-h-11 justify-center bg-surfaceRaised px-4 py-3">
      {notes.length > 0 && (
        <Text variant="secondary" color="textMuted">
          {notes.join('\n')}
        </Text>
      )}
      {isSample === false && (
        <Touchable
          role="link"
          className="-my-3 min-h-11 justify-center self-start"
          onPress={() => openURL(WEATHER_SOURCE_URL)}
        >
          <Text variant="secondary" color="textMuted" className="underline">
            {t('light.weather.credit')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
