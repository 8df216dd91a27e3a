import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { DraftFormScreen } from '@/components/forms/DraftFormScreen';
import { FormTextField } from '@/components/forms/FormTextField';
import { Button } from '@/components/ui/Button';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_TITLE_LENGTH,
  useCollectionForm,
  type CollectionFormOptions,
} from '@/hooks/collections/useCollectionForm';
import { MAX_ITEM_COUNT, type ItemPreview } from '@/lib/collections/items';
import { useItemPickerStore } from '@/stores/itemPickerStore';

import { SortableItemList } from './SortableItemList';

const ITEM_KINDS = ['spot', 'work'] as const;

export function CollectionForm(options: CollectionFormOptions) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { form, draft, isSubmitting, submitForm } = useCollectionForm(options);
  const [itemKind, items] = useWatch({ control: form.control, name: ['itemKind', 'items'] });
  const isNew = !options.collection;

  const setItems = (changedItems: ItemPreview[]) => form.setValue('items', changedItems);

  function openItemPicker(): void {
    Keyboard.dismiss();
    useItemPickerStore.setState({ initialItems: items, onChange: setItems });
    navigation.navigate('CollectionItemPicker', { itemKind });
  }

  return (
    <DraftFormScreen
      title={t(isNew ? 'social.form.newTitle' : 'social.form.editTitle')}
      draft={draft}
      submitLabel={isNew ? undefined : t('common.form.saveChanges')}
      isSubmitting={isSubmitting}
      onSubmit={submitForm}
    >
      <FormTextField
        control={form.control}
        name="title"
        label={t('social.form.title')}
        placeholder={t('social.form.titlePlaceholder')}
        characterLimit={MAX_TITLE_LENGTH}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('description')}
      />
      <FormTextField
        control={form.control}
        name="description"
        label={t('social.form.description')}
        placeholder={t('social.form.descriptionPlaceholder')}
        characterLimit={MAX_DESCRIPTION_LENGTH}
        multiline
      />
      <FieldFrame
        label={t('social.form.items')}
        hint={t('social.form.itemsHint')}
        counter={{ count: items.length, limit: MAX_ITEM_COUNT }}
      >
        {isNew && items.length === 0 && (
          <SegmentedControl
            segments={ITEM_KINDS.map((value) => ({ value, label: t(`social.kinds.${value}`) }))}
            value={itemKind}
            onChange={(value) => form.setValue('itemKind', value)}
          />
        )}
        <Button
          label={t(`social.collections.add.${itemKind}`)}
          icon={Plus}
          variant="secondary"
          onPress={openItemPicker}
        />
        <SortableItemList items={items} onChange={setItems} />
      </FieldFrame>
    </DraftFormScreen>
  );
}
