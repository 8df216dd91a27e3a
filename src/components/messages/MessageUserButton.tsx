import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { requireAccount } from '@/hooks/accounts/requireAccount';
import { useOpenThread } from '@/hooks/messages/useThreads';

export function MessageUserButton({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutate: openThread, isPending } = useOpenThread();

  function openChat(): void {
    openThread(userId, { onSuccess: ({ id }) => navigation.navigate('Chat', { threadId: id }) });
  }

  return (
    <Button
      label={t('messages.messageUser')}
      icon={MessageCircle}
      isLoading={isPending}
      onPress={() => requireAccount('message', openChat)}
    />
  );
}
