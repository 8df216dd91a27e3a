import { clsx } from 'clsx';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

// NativeWind drops a function style on the phone, so the type does not accept one.
export type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

export function Touchable({ className, role = 'button', ...props }: TouchableProps) {
  return <Pressable role={role} className={clsx('active:opacity-70', className)} {...props} />;
}
