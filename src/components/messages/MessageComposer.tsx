import ImageIcon from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';

import { TextComposer } from '@/components/forms/TextComposer';
import { IconButton } from '@/components/ui/IconButton';
import { useMessageComposer } from '@/hooks/messages/useMessageComposer';

export function MessageComposer({ threadId, senderId }: { threadId: string; senderId: string }) {
  const { t } = useTranslation();
  const { draft, sendText, pickAndSendImage } = useMessageComposer(threadId, senderId);
  return (
    <TextComposer
      draft={draft}
      label={t('messages.composerLabel')}
      sendLabel={t('messages.send')}
      leading={
        <IconButton icon={ImageIcon} label={t('messages.sendPhoto')} onPress={pickAndSendImage} />
      }
      onSend={sendText}
    />
  );
}
