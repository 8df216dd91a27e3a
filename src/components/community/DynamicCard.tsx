import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Dynamic } from '@/api/dynamics';
import { AuthorRow } from '@/components/layout/AuthorRow';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatters } from '@/hooks/common/useFormatters';
import { findEventInfo } from '@/lib/community/events';

import { CategoryBadge } from './CategoryBadge';
import { EventSummary } from './EventSummary';
import { ImageMosaic } from './ImageMosaic';

export function DynamicCard({ dynamic }: { dynamic: Dynamic }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAge, formatShortCount } = useFormatters();
  const event = findEventInfo(dynamic);
  const countKey = dynamic.category === 'qa' ? 'community.answerCount' : 'community.commentCount';
  const countText = t(countKey, { count: dynamic.commentCount });
  return (
    <Card role="article" className="mb-3">
      <View className="flex-row items-center justify-between gap-3 px-3.5 pt-3">
        <AuthorRow user={dynamic.author} caption={formatAge(dynamic.createdAt)} />
        <View>
          <CategoryBadge category={dynamic.category} />
        </View>
      </View>
      <Touchable
        role="link"
        className="gap-3 p-3.5 pt-2"
        onPress={() => navigation.navigate('DynamicDetail', { dynamicId: dynamic.id })}
      >
        {dynamic.status === 'hidden' && (
          <Badge icon={EyeOff} variant="danger" label={t('common.hidden')} />
        )}
        <Text numberOfLines={6}>{dynamic.body}</Text>
        <ImageMosaic images={dynamic.images} />
        <View className="flex-row items-center gap-3">
          {event && <EventSummary event={event} />}
          <View className="flex-row items-center gap-1.5">
            <Icon icon={MessageCircle} size={16} color="textMuted" />
            <Text variant="secondary" color="textMuted" accessibilityLabel={countText}>
              {event ? formatShortCount(dynamic.commentCount) : countText}
            </Text>
          </View>
        </View>
      </Touchable>
    </Card>
  );
}
