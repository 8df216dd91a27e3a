import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

/** A user's avatar and name, leading to their profile. */
export function AuthorRow({ user, caption }: { user: Schemas['UserSummary']; caption?: string }) {
  const navigation = useNavigation();
  return (
    <Touchable
      role="link"
      className="min-h-11 shrink flex-row items-center gap-2.5"
      onPress={() => navigation.navigate('UserProfile', { userId: user.id })}
    >
      <Avatar user={user} />
      <View className="shrink">
        <Text variant="bodyStrong" numberOfLines={1}>
          {user.displayName}
        </Text>
        {caption && (
          <Text variant="secondary" color="textMuted" numberOfLines={1}>
            {caption}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
