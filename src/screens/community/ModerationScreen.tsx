import { useInfiniteQuery } from '@tanstack/react-query';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { createReportGroupListQuery } from '@/api/moderation';
import { DynamicsSkeleton } from '@/components/community/DynamicsSkeleton';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ReportGroupCard } from '@/components/moderation/ReportGroupCard';
import { StateMessage } from '@/components/ui/StateMessage';

export function ModerationScreen() {
  const { t } = useTranslation();
  const query = useInfiniteQuery(createReportGroupListQuery());
  return (
    <Screen>
      <ScreenHeader title={t('accounts.settings.moderationQueue')} />
      <PagedList
        query={query}
        renderItem={({ item }) => <ReportGroupCard group={item} />}
        skeleton={<DynamicsSkeleton />}
        emptyState={
          <StateMessage
            icon={ShieldCheck}
            title={t('community.moderation.emptyTitle')}
            message={t('community.moderation.emptyHint')}
            action={{ label: t('community.moderation.refresh'), onPress: () => query.refetch() }}
          />
        }
      />
    </Screen>
  );
}
