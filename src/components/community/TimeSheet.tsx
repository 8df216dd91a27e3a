import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { PickerCell } from '@/components/ui/PickerCell';
import { Sheet } from '@/components/ui/Sheet';

const COLUMN_COUNT = 6;
const DEFAULT_TIME = '18:00';

function createRows(rowCount: number, step: number): string[][] {
  return Array.from({ length: rowCount }, (_, row) =>
    Array.from({ length: COLUMN_COUNT }, (_, column) =>
      String((row * COLUMN_COUNT + column) * step).padStart(2, '0'),
    ),
  );
}

const HOUR_ROWS = createRows(4, 1);
const MINUTE_ROWS = createRows(2, 5);

interface NumberGridProps {
  label: string;
  rows: string[][];
  value: string;
  onChange: (value: string) => void;
}

function NumberGrid({ label, rows, value, onChange }: NumberGridProps) {
  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label} className="rounded-input bg-surfaceRaised p-1">
        {rows.map((row) => (
          <View key={row[0]} className="flex-row">
            {row.map((text) => (
              <PickerCell
                key={text}
                text={text}
                label={`${label} ${text}`}
                isSelected={text === value}
                onPress={() => onChange(text)}
              />
            ))}
          </View>
        ))}
      </View>
    </FieldFrame>
  );
}

interface TimeSheetProps {
  /** A 24-hour time such as `07:30`. */
  value: string | null;
  onSelect: (time: string) => void;
  onClose: () => void;
}

export function TimeSheet({ value, onSelect, onClose }: TimeSheetProps) {
  const { t } = useTranslation();
  const [time, setTime] = useState(value ?? DEFAULT_TIME);
  const [hour, minute] = [time.slice(0, 2), time.slice(3)];
  return (
    <Sheet title={t('community.form.time')} onClose={onClose}>
      <View className="gap-4 px-4 pt-1">
        <NumberGrid
          label={t('community.form.hour')}
          rows={HOUR_ROWS}
          value={hour}
          onChange={(newHour) => setTime(`${newHour}:${minute}`)}
        />
        <NumberGrid
          label={t('community.form.minute')}
          rows={MINUTE_ROWS}
          value={minute}
          onChange={(newMinute) => setTime(`${hour}:${newMinute}`)}
        />
        <Button
          label={t('community.form.useTime', { time })}
          onPress={() => {
            onClose();
            onSelect(time);
          }}
        />
      </View>
    </Sheet>
  );
}
