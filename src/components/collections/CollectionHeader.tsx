import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { AuthorRow } from '@/components/layout/AuthorRow';
import { HiddenNotice } from '@/components/layout/HiddenNotice';
import { SpotsOverviewMap } from '@/components/map/SpotsOverviewMap';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useSave } from '@/hooks/reactions/useReaction';

import { CollectionMosaic } from './CollectionMosaic';

export function CollectionHeader({ collection }: { collection: Schemas['CollectionDetail'] }) {
  const { t } = useTranslation();
  const { formatAge, formatShortCount } = useFormatters();
  const navigation = useNavigation();
  const saveCount = useSave('collection', collection).count;
  const { id, itemKind, itemCount, commentCount, description, thumbnails } = collection;
  return (
    <View className="gap-3 pb-3">
      <HiddenNotice status={collection.status} />
      {thumbnails.length > 0 && (
        <View className="h-56 overflow-hidden rounded-card">
          <CollectionMosaic thumbnails={thumbnails} />
        </View>
      )}
      <View className="gap-1 pt-1">
        <Text variant="label" color="accentText">
          {t(`social.collections.itemCount.${itemKind}`, { count: itemCount })}
          {' · '}
          {t('social.reactions.saveCount', { count: saveCount })}
        </Text>
        <Text role="heading" variant="title">
          {collection.title}
        </Text>
        {description !== '' && (
          <Text selectable color="textMuted">
            {description}
          </Text>
        )}
      </View>
      <View className="flex-row items-center justify-between gap-3">
        <AuthorRow user={collection.owner} caption={formatAge(collection.createdAt)} />
        <Chip
          icon={MessageCircle}
          label={formatShortCount(commentCount)}
          accessibilityLabel={t('social.comments.titleWithCount', { total: commentCount })}
          onPress={() =>
            navigation.navigate('Comments', { targetType: 'collection', targetId: id })
          }
        />
      </View>
      <SpotsOverviewMap spots={collection.spots} />
    </View>
  );
}
