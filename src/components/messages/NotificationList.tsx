import Bell from 'lucide-react-native/icons/bell';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { PagedList } from '@/components/layout/PagedList';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { StateMessage } from '@/components/ui/StateMessage';
import { useNotificationList } from '@/hooks/messages/useNotificationList';

import { NotificationRow } from './NotificationRow';

export const CATEGORY_ICONS = { interactions: Heart, system: Bell };

export function NotificationList({ category }: { category: Schemas['NotificationCategory'] }) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useNotificationList(category)}
      renderItem={({ item }) => <NotificationRow notification={item} />}
      skeleton={<RowsSkeleton isRound />}
      emptyState={
        <StateMessage
          icon={CATEGORY_ICONS[category]}
          title={t('messages.noNotificationsTitle')}
          message={t(`messages.noNotificationsMessage.${category}`)}
        />
      }
    />
  );
}
