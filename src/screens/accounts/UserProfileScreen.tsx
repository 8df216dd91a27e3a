import { useTranslation } from 'react-i18next';

import { OtherProfile } from '@/components/accounts/profile/OtherProfile';
import { OwnProfile } from '@/components/accounts/profile/OwnProfile';
import { UserProfileSkeleton } from '@/components/accounts/profile/UserProfileSkeleton';
import { QueryScreen } from '@/components/layout/QueryScreen';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useUserProfile } from '@/hooks/accounts/useUserProfile';
import type { ScreenProps } from '@/navigation/types';

export function UserProfileScreen({ route }: ScreenProps<'UserProfile'>) {
  const { t } = useTranslation();
  const account = useAccount();
  const query = useUserProfile(route.params.userId);

  if (account?.id === route.params.userId) {
    return (
      <Screen>
        <ScreenHeader title={t('accounts.profile.title')} />
        <OwnProfile account={account} />
      </Screen>
    );
  }
  return (
    <QueryScreen query={query} skeleton={<UserProfileSkeleton />}>
      {(profile) => <OtherProfile profile={profile} />}
    </QueryScreen>
  );
}
