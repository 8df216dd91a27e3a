import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

/** The data's licence, CC BY 4.0, requires this link beside it. */
const WEATHER_SOURCE_URL = 'https://open-meteo.com';

export function LightFootnote({ weather }: { weather: Schemas['SpotWeather'] | undefined }) {
  const { t } = useTranslation();
  return (
    <View className="min-h-11 flex-row flex-wrap content-center items-center gap-x-1 bg-surfaceRaised px-4 py-2">
      <Text variant="secondary" color="textMuted" className="shrink">
        {t('light.flatHorizon')}
      </Text>
      {weather?.isSample && (
        <Text variant="secondary" color="textMuted" className="shrink">
          {t('light.weather.sample')}
        </Text>
      )}
      {weather?.isSample === false && (
        <Touchable
          role="link"
          className="-my-3 min-h-11 shrink justify-center"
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
