import { useInfiniteQuery } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';

import { blockedUsersQuery } from '@/api/users';
import { BlockedUserRow } from '@/components/accounts/settings/BlockedUserRow';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { StateMessage } from '@/components/ui/StateMessage';

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  const query = useInfiniteQuery(blockedUsersQuery);
  return (
    <Screen>
      <ScreenHeader title={t('accounts.settings.blockedUsers')} />
      <PagedList
        query={query}
        renderItem={({ item }) => <BlockedUserRow user={item} />}
        skeleton={<RowsSkeleton isRound />}
        emptyState={
          <StateMessage
            icon={Ban}
            title={t('accounts.block.emptyTitle')}
            message={t('accounts.block.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
