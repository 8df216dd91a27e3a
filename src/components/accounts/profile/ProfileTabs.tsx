import { useNavigation } from '@react-navigation/native';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Layers from 'lucide-react-native/icons/layers';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { CollectionList } from '@/components/collections/CollectionList';
import { SavedList } from '@/components/reactions/SavedList';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StateMessage } from '@/components/ui/StateMessage';
import { WorkGrid } from '@/components/works/WorkGrid';

import { AuthorSpotList } from './AuthorSpotList';
import { ProfileHeader } from './ProfileHeader';

const CONTENT_TABS = {
  spots: { icon: MapPinPlus, formRoute: 'SpotForm' },
  works: { icon: ImagePlus, formRoute: 'WorkForm' },
  collections: { icon: Layers, formRoute: 'CollectionForm' },
} as const;
const PUBLIC_TABS = ['spots', 'works', 'collections'] as const;
const OWN_TABS = [...PUBLIC_TABS, 'saved'] as const;

interface ProfileTabsProps {
  user: Schemas['Account'] | Schemas['UserProfile'];
  counts: Schemas['UserProfile'] | undefined;
  isOwn: boolean;
  /** The button under the counts. */
  action: ReactNode;
}

export function ProfileTabs({ user, counts, isOwn, action }: ProfileTabsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [tab, setTab] = useState<(typeof OWN_TABS)[number]>('spots');

  const segments = (isOwn ? OWN_TABS : PUBLIC_TABS).map((value) => ({
    value,
    label: t(`accounts.profile.${value}`),
  }));
  const header = (
    <ProfileHeader user={user} counts={counts}>
      {action}
      <SegmentedControl segments={segments} value={tab} onChange={setTab} />
    </ProfileHeader>
  );
  if (tab === 'saved') return <SavedList header={header} />;

  const { icon, formRoute } = CONTENT_TABS[tab];
  const createAction = {
    label: t('common.create'),
    icon: Plus,
    onPress: () => navigation.navigate(formRoute),
  };
  const emptyState = (
    <StateMessage
      icon={icon}
      title={t(`accounts.profile.empty.${tab}`)}
      message={
        isOwn
          ? t(`accounts.profile.emptyOwn.${tab}`)
          : t('accounts.profile.emptyOther', { name: user.displayName })
      }
      action={isOwn ? createAction : undefined}
    />
  );
  switch (tab) {
    case 'spots':
      return <AuthorSpotList authorId={user.id} header={header} emptyState={emptyState} />;
    case 'works':
      return <WorkGrid authorId={user.id} header={header} emptyState={emptyState} />;
    case 'collections':
      return <CollectionList ownerId={user.id} header={header} emptyState={emptyState} />;
  }
}
