import { useNavigation } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/layout/PagedList';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { StateMessage } from '@/components/ui/StateMessage';
import { useThreadList } from '@/hooks/messages/useThreads';

import { ThreadRow } from './ThreadRow';

export function ThreadList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PagedList
      query={useThreadList()}
      renderItem={({ item }) => <ThreadRow thread={item} />}
      skeleton={<RowsSkeleton isRound />}
      emptyState={
        <StateMessage
          icon={MessagesSquare}
          title={t('messages.noThreadsTitle')}
          message={t('messages.noThreadsMessage')}
          action={{
            label: t('messages.browseCommunity'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Community' }, { pop: true }),
          }}
        />
      }
    />
  );
}
