import { clsx } from 'clsx';
import { useCalendars } from 'expo-localization';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatters } from '@/hooks/common/useFormatters';
import { getMonthStart, listMonthWeeks } from '@/lib/solar/calendar';

/** expo-localization numbers the weekdays from Sunday as 1. */
const MONDAY = 2;

/** Dates are UTC midnights. */
interface CalendarSheetProps {
  selectedDate: number;
  today: number;
  onSelect: (date: number) => void;
  onClose: () => void;
}

export function CalendarSheet({ selectedDate, today, onSelect, onClose }: CalendarSheetProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [{ firstWeekday }] = useCalendars();
  const [monthStart, setMonthStart] = useState(getMonthStart(selectedDate));
  const weeks = listMonthWeeks(monthStart, (firstWeekday ?? MONDAY) - 1);

  function renderDay(date: number) {
    if (getMonthStart(date) !== monthStart) return <View key={date} className="h-11 flex-1" />;
    const isSelected = date === selectedDate;
    return (
      <Touchable
        key={date}
        role="radio"
        aria-checked={isSelected}
        aria-label={formatDate(date, { dateStyle: 'long', timeZone: 'UTC' })}
        className="h-11 flex-1 items-center justify-center"
        onPress={() => onSelect(date)}
      >
        <View
          className={clsx(
            'h-10 w-10 items-center justify-center rounded-full border',
            date === today ? 'border-accent' : 'border-transparent',
            isSelected && 'bg-accent',
          )}
        >
          <Text
            variant={isSelected ? 'bodyStrong' : 'body'}
            color={isSelected ? 'onAccent' : 'text'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {new Date(date).getUTCDate()}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <Sheet title={t('light.calendar.title')} onClose={onClose}>
      <View className="flex-row items-center gap-2 px-4 pb-3">
        <Text variant="cardTitle" className="flex-1" aria-live="polite">
          {formatDate(monthStart, { month: 'long', year: 'numeric', timeZone: 'UTC' })}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label={t('light.calendar.previousMonth')}
          onPress={() => setMonthStart(getMonthStart(monthStart, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label={t('light.calendar.nextMonth')}
          onPress={() => setMonthStart(getMonthStart(monthStart, 1))}
        />
      </View>
      <View aria-hidden className="flex-row px-1.5 pb-1">
        {weeks[0]?.map((date) => (
          <Text key={date} variant="label" color="textMuted" className="flex-1 text-center">
            {formatDate(date, { weekday: 'narrow', timeZone: 'UTC' })}
          </Text>
        ))}
      </View>
      <View role="radiogroup" className="px-1.5">
        {weeks.map((week) => (
          <View key={week[0]} className="flex-row">
            {week.map(renderDay)}
          </View>
        ))}
      </View>
      <Button
        label={t('light.today')}
        variant="secondary"
        className="mx-4 mt-2"
        onPress={() => onSelect(today)}
      />
    </Sheet>
  );
}
