import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';

import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  surface: { className: 'border border-border bg-surface', color: 'text' },
  accent: { className: 'bg-accent', color: 'onAccent' },
  photo: { className: 'bg-photoPill', color: 'onPhoto' },
  plain: { className: '', color: 'textMuted' },
} as const;

export type IconButtonVariant = keyof typeof VARIANTS;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  variant?: IconButtonVariant;
}

export function IconButton({
  icon,
  label,
  variant = 'surface',
  className,
  ...props
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full',
        VARIANTS[variant].className,
        props.disabled && 'opacity-40',
        className,
      )}
      {...props}
    >
      <Icon icon={icon} color={VARIANTS[variant].color} />
    </Touchable>
  );
}
