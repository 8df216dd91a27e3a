import { useCalendars } from 'expo-localization';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/common/useFormatters';
import { addMonths, getMonth, listCalendarWeeks } from '@/lib/community/calendar';

import { PickerCell } from './PickerCell';

// expo-localization numbers the weekdays from 1 for Sunday.
const MONDAY = 2;

interface DateSheetProps {
  value: string | null;
  /** The earliest date that can be chosen. */
  currentDate: string;
  onSelect: (date: string) => void;
  onClose: () => void;
}

export function DateSheet({ value, currentDate, onSelect, onClose }: DateSheetProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [{ firstWeekday }] = useCalendars();
  const [month, setMonth] = useState(getMonth(value ?? currentDate));
  const weeks = listCalendarWeeks(month, (firstWeekday ?? MONDAY) - 1);

  function renderDay(date: string) {
    if (getMonth(date) !== month) return <View key={date} className="h-11 flex-1" />;
    return (
      <PickerCell
        key={date}
        text={String(new Date(date).getUTCDate())}
        label={formatDate(date, { dateStyle: 'full', timeZone: 'UTC' })}
        isSelected={date === value}
        isOutlined={date === currentDate}
        disabled={date < currentDate}
        onPress={() => {
          onClose();
          onSelect(date);
        }}
      />
    );
  }

  return (
    <Sheet title={t('community.form.date')} onClose={onClose}>
      <View className="flex-row items-center gap-2 px-4 pb-3">
        <Text variant="cardTitle" aria-live="polite" className="flex-1">
          {formatDate(`${month}-01`, { year: 'numeric', month: 'long', timeZone: 'UTC' })}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label={t('community.form.previousMonth')}
          disabled={month <= getMonth(currentDate)}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label={t('community.form.nextMonth')}
          onPress={() => setMonth(addMonths(month, 1))}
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
      {weeks.map((dates) => (
        <View key={dates[0]} className="flex-row px-1.5">
          {dates.map(renderDay)}
        </View>
      ))}
    </Sheet>
  );
}
