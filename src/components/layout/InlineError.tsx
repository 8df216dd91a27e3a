import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { TextButton } from '@/components/ui/TextButton';
import { describeError } from '@/i18n/errorMessages';

/** The error state of one section or one page, while the rest of the screen stays. */
export function InlineError({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  return (
    <Notice
      icon={CloudOff}
      iconColor="textMuted"
      text={describeError(error)}
      action={<TextButton label={t('common.retry')} onPress={() => onRetry()} />}
    />
  );
}
