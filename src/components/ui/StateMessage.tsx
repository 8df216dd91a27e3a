import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface StateAction {
  label: string;
  icon?: LucideIcon;
  onPress: () => void;
}

interface StateMessageProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: StateAction;
  secondaryAction?: StateAction;
}

/** The empty, no-results, error, signed-out and removed states. */
export function StateMessage({ icon, title, message, action, secondaryAction }: StateMessageProps) {
  return (
    <View className="items-center gap-2 px-4 py-10">
      <View className="mb-2 h-28 w-28 items-center justify-center">
        <View className="absolute inset-0 rounded-full bg-accentSoft opacity-50" />
        <View className="h-20 w-20 items-center justify-center rounded-full bg-accentSoft">
          <Icon icon={icon} size={34} color="accentText" />
        </View>
      </View>
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      {message && (
        <Text color="textMuted" className="text-center">
          {message}
        </Text>
      )}
      {action && <Button className="mt-3" {...action} />}
      {secondaryAction && <Button variant="plain" isCompact {...secondaryAction} />}
    </View>
  );
}
