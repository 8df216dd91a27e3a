import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { savedListQuery, type SaveTargetType } from '@/api/reactions';
import { CollectionCardList } from '@/components/collections/CollectionCardList';
import { SpotList } from '@/components/spots/SpotList';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { StateMessage } from '@/components/ui/StateMessage';
import { WorkMasonry } from '@/components/works/WorkMasonry';

interface ListProps {
  header: ReactElement;
  emptyState: ReactElement;
}

function SavedSpots(props: ListProps) {
  return <SpotList query={useInfiniteQuery(savedListQuery('spot'))} {...props} />;
}

function SavedWorks(props: ListProps) {
  return <WorkMasonry query={useInfiniteQuery(savedListQuery('work'))} {...props} />;
}

function SavedCollections(props: ListProps) {
  return <CollectionCardList query={useInfiniteQuery(savedListQuery('collection'))} {...props} />;
}

const TARGET_TYPES = ['spot', 'work', 'collection'] as const;
const LISTS = { spot: SavedSpots, work: SavedWorks, collection: SavedCollections };

/** The signed-in user's saved spots, works or collections, below `header`. */
export function SavedList({ header }: { header: ReactElement }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [targetType, setTargetType] = useState<SaveTargetType>('spot');
  const List = LISTS[targetType];
  return (
    <List
      header={
        <View className="pb-2">
          {header}
          <ChipRow>
            {TARGET_TYPES.map((type) => (
              <Chip
                key={type}
                label={t(`social.kinds.${type}`)}
                isSelected={type === targetType}
                onPress={() => setTargetType(type)}
              />
            ))}
          </ChipRow>
        </View>
      }
      emptyState={
        <StateMessage
          icon={Bookmark}
          title={t(`social.saved.empty.${targetType}`)}
          message={t('social.saved.emptyHint')}
          action={{
            label: t('social.saved.explore'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }, { pop: true }),
          }}
        />
      }
    />
  );
}
