import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
}

interface OptionSheetProps<Value> {
  title: string;
  options: SheetOption<Value>[];
  value: Value | null;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export function OptionSheet<Value>({
  title,
  options,
  value: selectedValue,
  onSelect,
  onClose,
}: OptionSheetProps<Value>) {
  return (
    <Sheet title={title} onClose={onClose}>
      {options.map(({ value, ...option }) => (
        <ListRow
          key={String(value)}
          {...option}
          role="radio"
          aria-checked={value === selectedValue}
          trailing={value === selectedValue && <Icon icon={Check} color="accentText" />}
          onPress={() => {
            onClose();
            onSelect(value);
          }}
        />
      ))}
    </Sheet>
  );
}
