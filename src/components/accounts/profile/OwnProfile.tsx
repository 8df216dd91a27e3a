import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Account } from '@/api/accounts';
import { Button } from '@/components/ui/Button';
import { useUserProfile } from '@/hooks/accounts/useUserProfile';

import { ProfileTabs } from './ProfileTabs';

export function OwnProfile({ account }: { account: Account }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: counts } = useUserProfile(account.id);
  return (
    <ProfileTabs
      user={account}
      counts={counts}
      isOwn
      action={
        <Button
          label={t('accounts.profile.edit')}
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('EditProfile')}
        />
      }
    />
  );
}
