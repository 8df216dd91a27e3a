import { clsx } from 'clsx';
import Calendar from 'lucide-react-native/icons/calendar';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';

export function EventSquare({ isSelected }: { isSelected?: boolean }) {
  return (
    <View
      className={clsx(
        'items-center justify-center bg-onPhoto',
        isSelected
          ? 'h-14 w-14 rounded-input border-[3px] border-accent'
          : 'h-9 w-9 rounded-xl border-2 border-onAccent',
      )}
    >
      <Icon icon={Calendar} size={isSelected ? 24 : 17} color="onAccent" />
    </View>
  );
}
