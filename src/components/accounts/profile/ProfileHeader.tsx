import { clsx } from 'clsx';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/common/useFormatters';

const AVATAR_SIZE = 72;
/** A longer bio takes the full width below the avatar. */
const MAX_INLINE_BIO_LENGTH = 70;

const COUNTS = [
  { labelKey: 'spots', field: 'spotCount' },
  { labelKey: 'works', field: 'workCount' },
  { labelKey: 'collections', field: 'collectionCount' },
] as const;

interface ProfileHeaderProps {
  user: Schemas['Account'] | Schemas['UserProfile'];
  /** Undefined until the counts have loaded. */
  counts: Schemas['UserProfile'] | undefined;
  children?: ReactNode;
}

export function ProfileHeader({ user, counts, children }: ProfileHeaderProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const isModerator = user.role === 'moderator';
  const isBioLong = user.bio.length > MAX_INLINE_BIO_LENGTH;
  const bio = user.bio !== '' && (
    <Text variant="secondary" color="textMuted">
      {user.bio}
    </Text>
  );

  return (
    <View className="gap-4 px-4 pb-3 pt-1">
      <View className="flex-row gap-4">
        <Avatar user={user} size={AVATAR_SIZE} />
        <View className="flex-1 justify-center gap-1">
          <Text role="heading" variant="heading">
            {user.displayName}
          </Text>
          {!isBioLong && bio}
          {(user.hasActiveMembership || isModerator) && (
            <View className="mt-0.5 flex-row flex-wrap gap-2">
              {user.hasActiveMembership && (
                <Badge label={t('accounts.profile.member')} icon={Sparkles} variant="accent" />
              )}
              {isModerator && (
                <Badge label={t('accounts.profile.moderator')} icon={ShieldCheck} variant="info" />
              )}
            </View>
          )}
        </View>
      </View>
      {isBioLong && bio}
      <View className="flex-row">
        {COUNTS.map(({ labelKey, field }, index) => (
          <View
            key={field}
            accessible
            className={clsx('flex-1 items-center', index > 0 && 'border-l border-border')}
          >
            <Text variant="heading" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {counts ? formatNumber(counts[field]) : '–'}
            </Text>
            <Text
              variant="label"
              color="textMuted"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {t(`accounts.profile.${labelKey}`)}
            </Text>
          </View>
        ))}
      </View>
      {children}
    </View>
  );
}
