import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarSheet } from '@/components/forms/CalendarSheet';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { useFormatters } from '@/hooks/common/useFormatters';
import type { LightPlan } from '@/hooks/light/useLightPlan';

export function DateChip({ plan }: { plan: LightPlan }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const label = formatDate(plan.date, { day: 'numeric', month: 'short', timeZone: 'UTC' });

  function selectDate(date: number): void {
    plan.selectDate(date === plan.today ? null : date);
    setIsOpen(false);
  }

  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={t('light.calendar.open', { date: label })}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CalendarSheet
          title={t('light.calendar.title')}
          selectedDate={plan.date}
          today={plan.today}
          onSelect={selectDate}
          onClose={() => setIsOpen(false)}
        >
          <Button
            label={t('light.today')}
            variant="secondary"
            className="mx-4 mt-2"
            onPress={() => selectDate(plan.today)}
          />
        </CalendarSheet>
      )}
    </>
  );
}
