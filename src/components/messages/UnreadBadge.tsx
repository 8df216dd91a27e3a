import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

const MAX_SHOWN_COUNT = 99;

export function formatUnreadCount(count: number): string {
  return count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(count);
}

/** The surrounding control's label must state the count. */
export function UnreadBadge({ count }: { count: number }) {
  if (count === 0) return null;
  return (
    <View
      aria-hidden
      className="h-5 min-w-5 items-center justify-center rounded-full bg-accent px-1.5"
    >
      <Text variant="badge" color="onAccent" allowFontScaling={false}>
        {formatUnreadCount(count)}
      </Text>
    </View>
  );
}
