import { View } from 'react-native';

import { hashToIndex } from '@/lib/hash';
import { getInitials } from '@/lib/text';
import { spotTypeColors } from '@/theme/tokens';

import { Photo } from './Photo';
import { Text } from './Text';

const BACKGROUND_COLORS = Object.values(spotTypeColors);

interface AvatarProps {
  user: { id: string; displayName: string; avatarUrl: string | null };
  size?: number;
}

export function Avatar({ user, size = 40 }: AvatarProps) {
  const backgroundColor = BACKGROUND_COLORS[hashToIndex(user.id, BACKGROUND_COLORS.length)];
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size, backgroundColor }}
    >
      <Text
        variant="button"
        color="onAccent"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(user.displayName)}
      </Text>
      {user.avatarUrl && <Photo uri={user.avatarUrl} />}
    </View>
  );
}
