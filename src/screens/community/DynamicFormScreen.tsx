import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EventFields } from '@/components/community/EventFields';
import { DraftFormScreen } from '@/components/forms/DraftFormScreen';
import { FormTextField } from '@/components/forms/FormTextField';
import { MediaField } from '@/components/media/MediaField';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { FieldFrame } from '@/components/ui/FieldFrame';
import {
  MAX_DYNAMIC_BODY_LENGTH,
  MAX_DYNAMIC_IMAGE_COUNT,
} from '@/hooks/community/dynamicFormSchema';
import { useDynamicForm } from '@/hooks/community/useDynamicForm';
import type { ScreenProps } from '@/navigation/types';
import { DYNAMIC_CATEGORIES, dynamicCategoryStyles } from '@/theme/dynamicCategories';

export function DynamicFormScreen({ route }: ScreenProps<'DynamicForm'>) {
  const { t } = useTranslation();
  const { form, draft, submitForm } = useDynamicForm(route.params?.category);
  const { control } = form;
  const { field: category, formState } = useController({ control, name: 'category' });
  const { field: media } = useController({ control, name: 'media' });
  return (
    <DraftFormScreen
      title={t('community.form.title')}
      draft={draft}
      isSubmitting={formState.isSubmitting}
      onSubmit={submitForm}
    >
      <FieldFrame label={t('community.form.category')}>
        <ChipGroup>
          {DYNAMIC_CATEGORIES.map((value) => (
            <Chip
              key={value}
              label={t(`community.categories.${value}`)}
              icon={dynamicCategoryStyles[value].icon}
              isSelected={value === category.value}
              onPress={() => category.onChange(value)}
            />
          ))}
        </ChipGroup>
      </FieldFrame>
      <FormTextField
        control={control}
        name="body"
        label={t('community.form.body')}
        placeholder={t(`community.form.placeholders.${category.value}`)}
        characterLimit={MAX_DYNAMIC_BODY_LENGTH}
        multiline
      />
      {category.value === 'event' && <EventFields control={control} />}
      <MediaField
        label={t('community.form.photos')}
        value={media.value}
        maxImageCount={MAX_DYNAMIC_IMAGE_COUNT}
        onChange={media.onChange}
      />
    </DraftFormScreen>
  );
}
