import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  label: string;
  description?: string;
  icon?: LucideIcon;
  value?: string;
  trailing?: ReactNode;
  isDestructive?: boolean;
}

/** A row of a settings card or a sheet. */
export function ListRow({
  label,
  description,
  icon,
  value,
  trailing,
  isDestructive,
  ...props
}: ListRowProps) {
  return (
    <Touchable className="min-h-[52px] flex-row items-center gap-3.5 px-4 py-2" {...props}>
      {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'accentText'} />}
      <View className="flex-1">
        {/* The value moves below the label when they do not fit on one line. */}
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text color={isDestructive ? 'danger' : 'text'} className="shrink">
            {label}
          </Text>
          {value && (
            <Text variant="secondary" color="textMuted" className="shrink">
              {value}
            </Text>
          )}
        </View>
        {description && (
          <Text variant="secondary" color="textMuted">
            {description}
          </Text>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}
