import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Dialog } from 'react-native-paper';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useFeedbackStore } from '@/stores/feedbackStore';
import { useTheme } from '@/theme/theme';
import { radii } from '@/theme/tokens';

function closeConfirmation(): void {
  useFeedbackStore.setState({ confirmation: null });
}

export function ConfirmationHost() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const confirmation = useFeedbackStore((state) => state.confirmation);

  useEffect(() => {
    // The keyboard would cover the dialog's buttons.
    if (confirmation) Keyboard.dismiss();
  }, [confirmation]);

  if (!confirmation) return null;
  return (
    <Dialog
      visible
      onDismiss={closeConfirmation}
      style={{ borderRadius: radii.sheet, borderWidth: 1, borderColor: colors.border }}
    >
      <View role="alertdialog" aria-label={confirmation.title} className="gap-2 px-6 pb-4">
        <Text role="heading" variant="heading">
          {confirmation.title}
        </Text>
        <Text color="textMuted">{confirmation.message}</Text>
        <Button
          label={confirmation.confirmLabel}
          variant="danger"
          className="mt-3"
          onPress={() => {
            closeConfirmation();
            confirmation.onConfirm();
          }}
        />
        <Button label={t('common.cancel')} variant="plain" isCompact onPress={closeConfirmation} />
      </View>
    </Dialog>
  );
}
