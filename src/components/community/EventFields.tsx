import { useQueries } from '@tanstack/react-query';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createReverseGeocodeQuery } from '@/api/geo';
import { CalendarSheet } from '@/components/forms/CalendarSheet';
import { PinField } from '@/components/map/PinField';
import { SelectField } from '@/components/ui/SelectField';
import { useFormatters } from '@/hooks/common/useFormatters';
import type { DynamicFormControl } from '@/hooks/community/dynamicFormSchema';
import { formatIsoDate } from '@/lib/calendar';
import { getCurrentDate } from '@/lib/community/wallClock';
import { formatZoneName, resolveTimeZone } from '@/lib/solar/localTime';

import { TimeSheet } from './TimeSheet';

/** An event's pin, and its date and time on the clock at that pin. */
export function EventFields({ control }: { control: DynamicFormControl }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [openSheet, setOpenSheet] = useState<'date' | 'time' | null>(null);
  const [openedAt] = useState(Date.now);
  const closeSheet = () => setOpenSheet(null);
  const { field: pin, fieldState: pinState } = useController({ control, name: 'pin' });
  const { field: date, fieldState: dateState } = useController({ control, name: 'date' });
  const { field: time, fieldState: timeState } = useController({ control, name: 'time' });
  const pins = pin.value ? [pin.value] : [];
  const [geocoding] = useQueries({ queries: pins.map(createReverseGeocodeQuery) });
  const timeZone =
    pin.value && geocoding?.data ? resolveTimeZone({ ...geocoding.data, ...pin.value }) : undefined;
  const today = Date.parse(getCurrentDate(timeZone));

  function selectDate(selectedDate: number): void {
    closeSheet();
    date.onChange(formatIsoDate(selectedDate));
  }

  return (
    <>
      <PinField
        label={t('community.form.pin')}
        value={pin.value}
        error={pinState.error?.message}
        onChange={pin.onChange}
      />
      <SelectField
        label={t('community.form.date')}
        icon={Calendar}
        placeholder={t('community.form.chooseDate')}
        value={date.value && formatDate(date.value, { dateStyle: 'full', timeZone: 'UTC' })}
        error={dateState.error?.message}
        onPress={() => setOpenSheet('date')}
      />
      <SelectField
        label={t('community.form.time')}
        icon={Clock}
        placeholder={t('community.form.chooseTime')}
        value={time.value}
        hint={
          timeZone
            ? t('community.form.timeHintWithZone', { zone: formatZoneName(timeZone, openedAt) })
            : t('community.form.timeHint')
        }
        error={timeState.error?.message}
        onPress={() => setOpenSheet('time')}
      />
      {openSheet === 'date' && (
        <CalendarSheet
          title={t('community.form.date')}
          selectedDate={date.value ? Date.parse(date.value) : null}
          today={today}
          minDate={today}
          onSelect={selectDate}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'time' && (
        <TimeSheet value={time.value} onSelect={time.onChange} onClose={closeSheet} />
      )}
    </>
  );
}
