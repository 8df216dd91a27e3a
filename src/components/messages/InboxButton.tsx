import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { requireAccount } from '@/hooks/accounts/requireAccount';
import { useUnreadCounts } from '@/hooks/messages/useUnreadCounts';

import { UnreadBadge } from './UnreadBadge';

export function InboxButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { messages, system, interactions } = useUnreadCounts();
  const count = messages + system + interactions;
  const name = t('messages.title');
  return (
    <View>
      <IconButton
        icon={MessageCircle}
        label={count > 0 ? t('messages.withUnread', { name, count }) : name}
        onPress={() => requireAccount('message', () => navigation.navigate('Inbox'))}
      />
      <View className="absolute -right-1 -top-1" style={{ pointerEvents: 'none' }}>
        <UnreadBadge count={count} />
      </View>
    </View>
  );
}
