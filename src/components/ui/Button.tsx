import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/theme/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { className: 'bg-accent', color: 'onAccent' },
  secondary: { className: 'bg-surfaceRaised', color: 'text' },
  danger: { className: 'bg-surfaceRaised', color: 'danger' },
  plain: { className: '', color: 'accentText' },
} as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
  isCompact?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isLoading,
  disabled,
  className,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const { color, className: variantClassName } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-full py-2',
        isCompact ? 'min-h-11 px-4' : 'min-h-[52px] px-5',
        variantClassName,
        disabled && 'opacity-40',
        className,
      )}
      {...props}
    >
      {isLoading && <ActivityIndicator color={colors[color]} aria-hidden />}
      {!isLoading && icon && <Icon icon={icon} size={18} color={color} />}
      <Text
        variant={isCompact ? 'bodyStrong' : 'button'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
