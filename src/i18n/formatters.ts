import dayjs from 'dayjs';
import 'dayjs/locale/es';
import 'dayjs/locale/ja';
import 'dayjs/locale/zh';
import relativeTime from 'dayjs/plugin/relativeTime';

import { abbreviateCount } from '@/lib/count';
import { convertDistance } from '@/lib/distance';

import { i18n } from './i18n';

dayjs.extend(relativeTime);

type Instant = string | number | Date;

export function createFormatters(language: string, isImperial: boolean) {
  const t = i18n.getFixedT(language);
  const numberFormat = new Intl.NumberFormat(language);
  const countryNames = new Intl.DisplayNames(language, { type: 'region' });
  const languageNames = new Intl.DisplayNames(language, { type: 'language' });
  // Constructing a DateTimeFormat is slow on Hermes, and list rows repeat the same options.
  const dateFormats = new Map<string, Intl.DateTimeFormat>();

  function formatDate(instant: Instant, options: Intl.DateTimeFormatOptions): string {
    const key = JSON.stringify(options);
    const dateFormat = dateFormats.get(key) ?? new Intl.DateTimeFormat(language, options);
    dateFormats.set(key, dateFormat);
    return dateFormat.format(new Date(instant));
  }

  const formatCountry = (countryCode: string) => countryNames.of(countryCode) ?? countryCode;

  return {
    formatDate,
    formatCountry,
    formatNumber: (value: number) => numberFormat.format(value),
    formatLanguage: (languageCode: string) => languageNames.of(languageCode) ?? languageCode,
    /** 24-hour time in `timeZone`, or in the device's zone. */
    formatTime: (instant: Instant, timeZone?: string) =>
      formatDate(instant, { hour: '2-digit', minute: '2-digit', hourCycle: 'h23', timeZone }),
    /** "2 days ago". A server clock that runs ahead never yields a future time. */
    formatAge: (instant: Instant) =>
      dayjs(Math.min(dayjs(instant).valueOf(), Date.now()))
        .locale(language)
        .fromNow(),
    /** "1.2K", for a count beside an icon. */
    formatShortCount(count: number): string {
      const { value, suffix } = abbreviateCount(count);
      return `${numberFormat.format(value)}${suffix}`;
    },

    formatRegion({ region, countryCode }: { region: string | null; countryCode: string }): string {
      const country = formatCountry(countryCode);
      return region ? t('common.regionAndCountry', { region, country }) : country;
    },
    formatMeters(meters: number): string {
      const { value, unit } = convertDistance(meters, isImperial);
      return t(`common.units.${unit}`, { value: numberFormat.format(value) });
    },
  };
}
