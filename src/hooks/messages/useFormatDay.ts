import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/common/useFormatters';

const DAYS_PER_WEEK = 7;

/** Returns a function that names a day: "Today", "Yesterday", a weekday, or a date. */
export function useFormatDay(): (instant: string) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (instant) => {
    const ageInDays = dayjs().startOf('day').diff(dayjs(instant).startOf('day'), 'day');
    if (ageInDays <= 0) return t('messages.today');
    if (ageInDays === 1) return t('messages.yesterday');
    if (ageInDays < DAYS_PER_WEEK) return formatDate(instant, { weekday: 'long' });
    const year = dayjs().isSame(instant, 'year') ? undefined : 'numeric';
    return formatDate(instant, { day: 'numeric', month: 'short', year });
  };
}
