import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';

import { isRemovedError } from '@/api/ApiError';
import { StateMessage } from '@/components/ui/StateMessage';
import { describeError } from '@/i18n/errorMessages';

/** The removed state for a missing resource, and the error state with Retry otherwise. */
export function LoadError({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (isRemovedError(error)) {
    return (
      <StateMessage
        icon={EyeOff}
        title={t('common.removedTitle')}
        message={t('common.removedMessage')}
        action={{ label: t('common.goBack'), onPress: () => navigation.goBack() }}
      />
    );
  }
  return (
    <StateMessage
      icon={CloudOff}
      title={t('common.loadFailed')}
      message={describeError(error)}
      action={{ label: t('common.retry'), onPress: () => onRetry() }}
    />
  );
}
