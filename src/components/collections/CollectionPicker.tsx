import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createCollectionChoicesQuery } from '@/api/collections';
import type { Schemas } from '@/api/types';
import { InlineError } from '@/components/layout/InlineError';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { TextButton } from '@/components/ui/TextButton';
import { useCollectionMembership } from '@/hooks/collections/useCollectionMembership';
import { useItemPreview, type CollectionItem } from '@/hooks/collections/useItemPreview';
import { useSave } from '@/hooks/reactions/useReaction';

import { ChoiceRow } from './ChoiceRow';
import { ItemCover } from './ItemCover';

interface CollectionPickerProps {
  itemKind: Schemas['ItemKind'];
  item: CollectionItem;
  onClose: () => void;
}

function CollectionChoiceRow({
  choice,
  itemId,
}: {
  choice: Schemas['CollectionChoice'];
  itemId: string;
}) {
  const { t } = useTranslation();
  const { isIncluded, itemCount, toggleMembership } = useCollectionMembership(choice, itemId);
  const [thumbnail] = choice.thumbnails;
  return (
    <ChoiceRow
      title={choice.title}
      caption={t(`social.collections.itemCount.${choice.itemKind}`, { count: itemCount })}
      image={
        thumbnail ? (
          <ItemCover {...thumbnail} size="thumbnail" />
        ) : (
          <Icon icon={Layers} color="textMuted" />
        )
      }
      isChecked={isIncluded}
      onPress={toggleMembership}
    />
  );
}

/** The sheet that puts a spot or a work into Saved, the user's collections, or a new collection. */
export function CollectionPicker({ itemKind, item, onClose }: CollectionPickerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const createPreview = useItemPreview();
  const save = useSave(itemKind, item);
  const query = useInfiniteQuery(createCollectionChoicesQuery(itemKind, item.id));
  const choices = query.data?.pages.flatMap((page) => page.items) ?? [];

  function openForm(): void {
    onClose();
    navigation.navigate('CollectionForm', { initialItem: createPreview(item) });
  }

  return (
    <Sheet title={t('social.picker.title')} onClose={onClose}>
      <View className="px-4">
        <ChoiceRow
          title={t('social.reactions.saved')}
          caption={t('social.picker.savedHint')}
          image={<Icon icon={Bookmark} size={24} color="accentText" isFilled={save.isActive} />}
          isChecked={save.isActive}
          onPress={save.toggleReaction}
        />
        {choices.map((choice) => (
          <CollectionChoiceRow key={choice.id} choice={choice} itemId={item.id} />
        ))}
        {query.isPending && <RowsSkeleton rowCount={1} />}
        {query.error && <InlineError error={query.error} onRetry={query.refetch} />}
        {query.hasNextPage && (
          <TextButton label={t('social.picker.more')} onPress={() => query.fetchNextPage()} />
        )}
        <ChoiceRow
          title={t('social.form.newTitle')}
          image={<Icon icon={Plus} size={24} color="accentText" />}
          onPress={openForm}
        />
      </View>
    </Sheet>
  );
}
