import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { requireAccount } from '@/hooks/accounts/requireAccount';
import { useOpenThread } from '@/hooks/messages/useThreads';

export function MessageUserButton({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const { mutate: openThread, isPending } = useOpenThread();
  return (
    <Button
      label={t('messages.messageUser')}
      icon={MessageCircle}
      isLoading={isPending}
      onPress={() => requireAccount('message', () => openThread(userId))}
    />
  );
}
