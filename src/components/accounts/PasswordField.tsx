import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native-paper';

import { FormTextField } from '@/components/forms/FormTextField';
import { Icon } from '@/components/ui/Icon';

export function PasswordField<Values extends FieldValues>(
  props: ComponentProps<typeof FormTextField<Values, Values>>,
) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      right={
        <TextInput.Icon
          icon={() => <Icon icon={isVisible ? EyeOff : Eye} color="textMuted" />}
          aria-label={t(`accounts.signIn.${isVisible ? 'hidePassword' : 'showPassword'}`)}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
