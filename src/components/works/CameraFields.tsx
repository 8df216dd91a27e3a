import { useTranslation } from 'react-i18next';
import { View, type KeyboardTypeOptions } from 'react-native';

import { FormTextField } from '@/components/forms/FormTextField';
import { Text } from '@/components/ui/Text';
import { PARAMETER_EXAMPLES, type WorkFormControl } from '@/hooks/works/workFormSchema';
import type { ParameterName } from '@/lib/works/parameterTexts';

export function CameraFields({ control }: { control: WorkFormControl }) {
  const { t } = useTranslation();

  function renderField(name: ParameterName, keyboardType?: KeyboardTypeOptions) {
    return (
      <FormTextField
        control={control}
        name={name}
        label={t(`works.fields.${name}`)}
        placeholder={t('works.form.example', { value: PARAMETER_EXAMPLES[name] })}
        keyboardType={keyboardType}
        autoCorrect={false}
      />
    );
  }

  return (
    <>
      <View className="gap-1 pt-2">
        <Text role="heading" variant="heading">
          {t('works.form.settings')}
        </Text>
        <Text variant="secondary" color="textMuted">
          {t('works.form.settingsHint')}
        </Text>
      </View>
      {renderField('camera')}
      {renderField('lens')}
      <View className="flex-row gap-3">
        <View className="flex-1">{renderField('focalMm', 'decimal-pad')}</View>
        <View className="flex-1">{renderField('aperture', 'decimal-pad')}</View>
      </View>
      <View className="flex-row gap-3">
        <View className="flex-1">{renderField('shutter', 'numbers-and-punctuation')}</View>
        <View className="flex-1">{renderField('iso', 'number-pad')}</View>
      </View>
      {renderField('capturedAt', 'numbers-and-punctuation')}
    </>
  );
}
