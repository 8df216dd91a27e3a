import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ChoiceRow } from '@/components/collections/ChoiceRow';
import { ItemCover } from '@/components/collections/ItemCover';
import { BottomBar } from '@/components/layout/BottomBar';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { StateMessage } from '@/components/ui/StateMessage';
import { useItemCandidates, type ItemSource } from '@/hooks/collections/useItemCandidates';
import { useItemPreview, type CollectionItem } from '@/hooks/collections/useItemPreview';
import { useItemSelection } from '@/hooks/collections/useItemSelection';
import { useDebouncedValue } from '@/hooks/common/useDebouncedValue';
import type { ScreenProps } from '@/navigation/types';

export function CollectionItemPickerScreen({
  route,
  navigation,
}: ScreenProps<'CollectionItemPicker'>) {
  const { itemKind } = route.params;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const createPreview = useItemPreview();
  const { selectedItems, toggleItem } = useItemSelection();
  const [source, setSource] = useState<ItemSource>('all');
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const query = useItemCandidates(itemKind, source, searchText);

  function changeText(value: string): void {
    setText(value);
    if (source === 'saved') setSource('all');
  }

  function changeSource(value: ItemSource): void {
    setSource(value);
    setText('');
  }

  function renderRow({ item }: { item: CollectionItem }) {
    const preview = createPreview(item);
    return (
      <ChoiceRow
        title={preview.title}
        caption={preview.caption}
        image={<ItemCover itemId={item.id} {...preview} size="thumbnail" />}
        isChecked={selectedItems.some(({ id }) => id === item.id)}
        onPress={() => toggleItem(preview)}
      />
    );
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1 }}
    >
      <Screen>
        <ScreenHeader title={t(`social.collections.add.${itemKind}`)} />
        <View className="gap-2 px-4 pb-2">
          <SearchField
            placeholder={t(`social.form.search.${itemKind}`)}
            value={text}
            onChangeText={changeText}
          />
          <SegmentedControl
            segments={[
              { value: 'all', label: t('common.all') },
              { value: 'saved', label: t('social.reactions.saved') },
              { value: 'mine', label: t('social.form.mine') },
            ]}
            value={source}
            onChange={changeSource}
          />
        </View>
        <PagedList<CollectionItem>
          key={`${source}:${searchText}`}
          query={query}
          skeleton={<RowsSkeleton />}
          emptyState={
            <StateMessage
              icon={SearchX}
              title={
                searchText
                  ? t('common.noResultsFor', { query: searchText })
                  : t('social.form.nothingHere')
              }
              action={
                searchText || source !== 'all'
                  ? { label: t('social.form.showAll'), onPress: () => changeSource('all') }
                  : undefined
              }
            />
          }
          renderItem={renderRow}
        />
        <BottomBar>
          <Button
            label={t('social.form.done', { total: selectedItems.length })}
            onPress={() => navigation.goBack()}
          />
        </BottomBar>
      </Screen>
    </KeyboardAvoidingView>
  );
}
