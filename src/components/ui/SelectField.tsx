import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';

import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps extends Omit<FieldFrameProps, 'children' | 'counter'> {
  value: string | null;
  placeholder?: string;
  icon?: LucideIcon;
  onPress: () => void;
}

/** A form field whose value is chosen in a sheet or on another screen. */
export function SelectField({ value, placeholder, icon, onPress, ...frame }: SelectFieldProps) {
  return (
    <FieldFrame {...frame}>
      <Touchable
        aria-label={`${frame.label}: ${value ?? placeholder}`}
        className="min-h-14 flex-row items-center gap-3 rounded-input border border-inputBorder bg-surface px-4 py-2"
        onPress={onPress}
      >
        {icon && <Icon icon={icon} size={18} color="accentText" />}
        <Text color={value === null ? 'textMuted' : 'text'} className="flex-1">
          {value ?? placeholder}
        </Text>
        <Icon icon={ChevronDown} size={18} color="textMuted" />
      </Touchable>
    </FieldFrame>
  );
}
