import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { Schemas } from '@/api/types';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { MessageUserButton } from '@/components/messages/MessageUserButton';
import { MenuButton } from '@/components/ui/MenuButton';
import { StateMessage } from '@/components/ui/StateMessage';
import { useBlockActions } from '@/hooks/accounts/useBlockActions';

import { ProfileHeader } from './ProfileHeader';
import { ProfileTabs } from './ProfileTabs';

export function OtherProfile({ profile }: { profile: Schemas['UserProfile'] }) {
  const { t } = useTranslation();
  const blockActions = useBlockActions(profile, profile.isBlocked);
  return (
    <Screen>
      <ScreenHeader title={t('accounts.profile.title')}>
        <MenuButton title={profile.displayName} actions={blockActions} />
      </ScreenHeader>
      {profile.isBlocked ? (
        <ScrollView>
          <ProfileHeader user={profile} counts={profile} />
          <StateMessage
            icon={Ban}
            title={t('accounts.block.blocked', { name: profile.displayName })}
            message={t('accounts.block.blockedMessage')}
            action={blockActions[0]}
          />
        </ScrollView>
      ) : (
        <ProfileTabs
          key={profile.id}
          user={profile}
          counts={profile}
          isOwn={false}
          action={<MessageUserButton userId={profile.id} />}
        />
      )}
    </Screen>
  );
}
