import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormError } from '@/components/forms/FormError';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useRemainingSeconds } from '@/hooks/accounts/useRemainingSeconds';
import { describeError } from '@/i18n/errorMessages';

const RESEND_DELAY_SECONDS = 30;

interface ResendButtonProps {
  sendCode: () => Promise<void>;
  onSent: () => void;
}

export function ResendButton({ sendCode, onSent }: ResendButtonProps) {
  const { t } = useTranslation();
  const { remainingSeconds, restartCountdown } = useRemainingSeconds(RESEND_DELAY_SECONDS);
  const { mutate, isPending, error } = useMutation({
    mutationFn: sendCode,
    onSuccess: () => {
      restartCountdown();
      onSent();
    },
  });

  if (remainingSeconds > 0) {
    return (
      <View className="min-h-11 items-center justify-center">
        <Text color="textMuted">{t('accounts.code.resendIn', { seconds: remainingSeconds })}</Text>
      </View>
    );
  }
  return (
    <View>
      <Button
        label={t('accounts.code.resend')}
        variant="plain"
        isCompact
        isLoading={isPending}
        onPress={() => mutate()}
      />
      <FormError message={error ? describeError(error) : undefined} />
    </View>
  );
}
