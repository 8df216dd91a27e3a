import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';

import { OptionSheet, type SheetOption } from '@/components/ui/OptionSheet';

import { DisclosureRow } from './DisclosureRow';

interface OptionRowProps<Value> {
  label: string;
  icon: LucideIcon;
  options: SheetOption<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

export function OptionRow<Value extends string | null>({
  label,
  icon,
  ...sheetProps
}: OptionRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = sheetProps.options.find((option) => option.value === sheetProps.value);
  return (
    <>
      <DisclosureRow
        label={label}
        icon={icon}
        value={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet title={label} onClose={() => setIsOpen(false)} {...sheetProps} />}
    </>
  );
}
