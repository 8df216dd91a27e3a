import { useMutation } from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { confirmAccountDeletion, sendAccountDeletionCode, type Account } from '@/api/accounts';
import { CodeConfirmation } from '@/components/accounts/settings/CodeConfirmation';
import { CodeRequest } from '@/components/accounts/settings/CodeRequest';
import { InfoBlock } from '@/components/ui/InfoBlock';
import { useSignOut } from '@/hooks/accounts/useSignOut';
import { describeError } from '@/i18n/errorMessages';
import { showToast } from '@/stores/feedbackStore';

export function DeleteAccountScreen({ account: { email } }: { account: Account }) {
  const { t } = useTranslation();
  const { clearSession } = useSignOut();
  const request = useMutation({ mutationFn: sendAccountDeletionCode });
  const title = t('accounts.deleteAccount.title');

  if (!request.isSuccess) {
    return (
      <CodeRequest
        title={title}
        intro={t('accounts.deleteAccount.intro', { email })}
        submitLabel={t('accounts.code.send')}
        errorMessage={request.error ? describeError(request.error) : undefined}
        isSubmitting={request.isPending}
        submit={() => request.mutate()}
      >
        <View>
          <InfoBlock
            icon={Trash}
            title={t('accounts.deleteAccount.erasedTitle')}
            text={t('accounts.deleteAccount.erased')}
          />
          <InfoBlock
            icon={Archive}
            title={t('accounts.deleteAccount.keptTitle')}
            text={t('accounts.deleteAccount.kept')}
          />
        </View>
      </CodeRequest>
    );
  }
  return (
    <CodeConfirmation
      title={title}
      fields={[{ name: 'code', label: t('accounts.code.label'), email }]}
      confirmLabel={t('accounts.deleteAccount.confirm')}
      isDestructive
      sendCodes={sendAccountDeletionCode}
      onConfirm={async (codes) => {
        await confirmAccountDeletion(codes);
        clearSession();
        showToast(t('accounts.deleteAccount.done'));
      }}
    />
  );
}
