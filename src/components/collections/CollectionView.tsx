import { FlashList } from '@shopify/flash-list';
import Layers from 'lucide-react-native/icons/layers';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { CommentSection } from '@/components/comments/CommentSection';
import { BottomBar } from '@/components/layout/BottomBar';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { SaveButton } from '@/components/reactions/SaveButton';
import { SpotCard } from '@/components/spots/SpotCard';
import { Button } from '@/components/ui/Button';
import { MenuButton } from '@/components/ui/MenuButton';
import { StateMessage } from '@/components/ui/StateMessage';
import { WorkTile } from '@/components/works/WorkTile';
import { useCollectionActions } from '@/hooks/collections/useCollectionActions';
import type { CollectionItem } from '@/hooks/collections/useItemPreview';
import { useRefreshControl } from '@/hooks/common/useRefreshControl';
import { shareLink } from '@/lib/shareLink';
import { CARD_GAP, GUTTER } from '@/theme/tokens';

import { CollectionHeader } from './CollectionHeader';

// Each cell pads by half a gap, and the list by the rest of the gutter.
const CELL_STYLE = { paddingHorizontal: CARD_GAP / 2 };
const CONTENT_STYLE = { paddingHorizontal: GUTTER - CARD_GAP / 2, paddingBottom: GUTTER };

interface CollectionViewProps {
  collection: Schemas['CollectionDetail'];
  onRefresh: () => Promise<{ error: unknown }>;
}

function renderItem({ item }: { item: CollectionItem }) {
  return (
    <View style={CELL_STYLE}>
      {'name' in item ? <SpotCard spot={item} /> : <WorkTile work={item} />}
    </View>
  );
}

export function CollectionView({ collection, onRefresh }: CollectionViewProps) {
  const { t } = useTranslation();
  const { isOwn, openForm, menuActions } = useCollectionActions(collection);
  const refreshControl = useRefreshControl(onRefresh);
  const { id, title, itemKind } = collection;
  const hasWorks = itemKind === 'work';
  const addAction = {
    label: t(`social.collections.add.${itemKind}`),
    icon: Plus,
    onPress: openForm,
  };

  return (
    <Screen>
      <ScreenHeader title={t('common.createMenu.collection')}>
        <MenuButton title={title} actions={menuActions} />
      </ScreenHeader>
      <FlashList<CollectionItem>
        data={hasWorks ? collection.works : collection.spots}
        keyExtractor={(item) => item.id}
        renderItem={renderItem}
        masonry={hasWorks}
        numColumns={hasWorks ? 2 : 1}
        ListHeaderComponent={<CollectionHeader collection={collection} />}
        ListHeaderComponentStyle={CELL_STYLE}
        ListEmptyComponent={
          <StateMessage
            icon={Layers}
            title={t('social.collections.empty')}
            action={isOwn ? addAction : undefined}
          />
        }
        ListFooterComponent={<CommentSection targetType="collection" target={collection} />}
        ListFooterComponentStyle={CELL_STYLE}
        contentContainerStyle={CONTENT_STYLE}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
      />
      <BottomBar>
        <View className="flex-row gap-2">
          <View className="flex-1">
            {isOwn ? (
              <Button label={t('common.edit')} icon={Pencil} onPress={openForm} />
            ) : (
              <SaveButton targetType="collection" target={collection} variant="button" />
            )}
          </View>
          <Button
            label={t('common.share')}
            icon={Share}
            variant="secondary"
            className="max-w-[50%]"
            onPress={() => shareLink(title, `collections/${id}`)}
          />
        </View>
      </BottomBar>
    </Screen>
  );
}
