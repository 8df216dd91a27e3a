import { useCalendars } from 'expo-localization';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { PickerCell } from '@/components/ui/PickerCell';
import { Sheet } from '@/components/ui/Sheet';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/common/useFormatters';
import { getMonthStart, listMonthWeeks } from '@/lib/calendar';

/** expo-localization numbers the weekdays from Sunday as 1. */
const MONDAY = 2;

/** Dates are UTC midnights. */
interface CalendarSheetProps {
  title: string;
  selectedDate: number | null;
  today: number;
  /** Earlier dates cannot be chosen. */
  minDate?: number;
  onSelect: (date: number) => void;
  onClose: () => void;
  /** Shown below the calendar. */
  children?: ReactNode;
}

export function CalendarSheet({
  title,
  selectedDate,
  today,
  minDate = -Infinity,
  onSelect,
  onClose,
  children,
}: CalendarSheetProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [{ firstWeekday }] = useCalendars();
  const [monthStart, setMonthStart] = useState(getMonthStart(selectedDate ?? today));
  const weeks = listMonthWeeks(monthStart, (firstWeekday ?? MONDAY) - 1);

  function renderDay(date: number) {
    if (getMonthStart(date) !== monthStart) return <View key={date} className="h-11 flex-1" />;
    return (
      <PickerCell
        key={date}
        text={String(new Date(date).getUTCDate())}
        label={formatDate(date, { dateStyle: 'long', timeZone: 'UTC' })}
        isSelected={date === selectedDate}
        isOutlined={date === today}
        disabled={date < minDate}
        onPress={() => onSelect(date)}
      />
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View className="flex-row items-center gap-2 px-4 pb-3">
        <Text variant="cardTitle" className="flex-1" aria-live="polite">
          {formatDate(monthStart, { month: 'long', year: 'numeric', timeZone: 'UTC' })}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label={t('common.previousMonth')}
          disabled={monthStart <= minDate}
          onPress={() => setMonthStart(getMonthStart(monthStart, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label={t('common.nextMonth')}
          onPress={() => setMonthStart(getMonthStart(monthStart, 1))}
        />
      </View>
      <View aria-hidden className="flex-row px-1.5 pb-1">
        {weeks[0]?.map((date) => (
          <Text
            key={date}
            variant="tab"
            color="textMuted"
            className="flex-1 text-center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {formatDate(date, { weekday: 'short', timeZone: 'UTC' })}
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
      {children}
    </Sheet>
  );
}
