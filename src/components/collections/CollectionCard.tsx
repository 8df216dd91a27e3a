import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Images from 'lucide-react-native/icons/images';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { SaveButton } from '@/components/reactions/SaveButton';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

import { CollectionMosaic } from './CollectionMosaic';

const KIND_ICONS = { spot: MapPin, work: Images };

export const CollectionCard = memo(function CollectionCard({
  collection,
}: {
  collection: Schemas['CollectionSummary'];
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, title, owner, itemKind } = collection;
  const countText = t(`social.collections.itemCount.${itemKind}`, { count: collection.itemCount });
  return (
    <Card>
      <Touchable
        role="link"
        aria-label={`${title}, ${countText}, ${owner.displayName}`}
        onPress={() => navigation.navigate('CollectionDetail', { collectionId: id })}
      >
        <View className="h-[168px] flex-row gap-1.5 p-3">
          <CollectionMosaic thumbnails={collection.thumbnails} />
          <Badge variant="photo" icon={KIND_ICONS[itemKind]} label={countText} />
          {collection.status === 'hidden' && (
            <Badge variant="danger" icon={EyeOff} label={t('common.hidden')} />
          )}
        </View>
        <View className="gap-1 px-4 py-3">
          <Text variant="cardTitle" numberOfLines={2}>
            {title}
          </Text>
          <View className="mr-20 flex-row items-center gap-2">
            <Avatar user={owner} size={22} />
            <Text variant="secondary" color="textMuted" numberOfLines={1} className="shrink">
              {owner.displayName}
            </Text>
          </View>
        </View>
      </Touchable>
      <View className="absolute bottom-px right-2">
        <SaveButton targetType="collection" target={collection} variant="card" />
      </View>
    </Card>
  );
});
