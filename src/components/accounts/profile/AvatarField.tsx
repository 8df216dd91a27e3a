import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';

const AVATAR_SIZE = 112;

interface AvatarFieldProps {
  user: Schemas['UserSummary'];
  isUploading: boolean;
  onPick: () => void;
  onRemove: () => void;
}

export function AvatarField({ user, isUploading, onPick, onRemove }: AvatarFieldProps) {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-3">
      <Avatar user={user} size={AVATAR_SIZE} />
      <View className="flex-row flex-wrap justify-center gap-2">
        <Button
          label={t(`accounts.editProfile.${user.avatarUrl ? 'changePhoto' : 'addPhoto'}`)}
          variant="secondary"
          isCompact
          isLoading={isUploading}
          onPress={onPick}
        />
        {user.avatarUrl && !isUploading && (
          <Button
            label={t('accounts.editProfile.removePhoto')}
            variant="danger"
            isCompact
            onPress={onRemove}
          />
        )}
      </View>
    </View>
  );
}
