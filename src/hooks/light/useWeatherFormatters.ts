import { useLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import { formatInteger } from '@/lib/formatInteger';

const KPH_PER_MPH = 1.609344;

/** Formats weather values in the units of the device's region. */
export function useWeatherFormatters() {
  const { t } = useTranslation();
  const [{ temperatureUnit, measurementSystem }] = useLocales();
  return {
    formatTemperature: (tempC: number) =>
      `${formatInteger(temperatureUnit === 'fahrenheit' ? tempC * 1.8 + 32 : tempC)}°`,
    formatWind: (windKph: number) =>
      measurementSystem === 'us' || measurementSystem === 'uk'
        ? t('light.weather.mph', { value: Math.round(windKph / KPH_PER_MPH) })
        : t('light.weather.kph', { value: Math.round(windKph) }),
  };
}
