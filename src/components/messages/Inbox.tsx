import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { usePushRegistration } from '@/hooks/messages/usePushRegistration';
import { useUnreadCounts } from '@/hooks/messages/useUnreadCounts';

import { CATEGORY_ICONS, NotificationList } from './NotificationList';
import { ThreadList } from './ThreadList';
import { formatUnreadCount } from './UnreadBadge';

const CATEGORIES = ['interactions', 'system'] as const;

type InboxList = 'threads' | (typeof CATEGORIES)[number];

function appendCount(label: string, count: number): string {
  return count > 0 ? `${label} · ${formatUnreadCount(count)}` : label;
}

export function Inbox() {
  const { t } = useTranslation();
  const counts = useUnreadCounts();
  const [shownList, setShownList] = useState<InboxList>('threads');
  const firstUnreadCategory = CATEGORIES.find((category) => counts[category] > 0);
  const notificationCount = counts.interactions + counts.system;
  usePushRegistration();

  return (
    <Screen>
      <ScreenHeader title={t('messages.title')} />
      <View className="px-4 pb-2">
        <SegmentedControl
          segments={[
            { value: 'threads', label: appendCount(t('messages.threads'), counts.messages) },
            {
              value: 'notifications',
              label: appendCount(t('messages.notifications'), notificationCount),
            },
          ]}
          value={shownList === 'threads' ? 'threads' : 'notifications'}
          onChange={(segment) =>
            setShownList(segment === 'threads' ? segment : (firstUnreadCategory ?? 'interactions'))
          }
        />
      </View>
      {shownList === 'threads' ? (
        <ThreadList />
      ) : (
        <>
          <ChipRow>
            {CATEGORIES.map((category) => (
              <Chip
                key={category}
                icon={CATEGORY_ICONS[category]}
                label={appendCount(t(`messages.category.${category}`), counts[category])}
                isSelected={category === shownList}
                onPress={() => setShownList(category)}
              />
            ))}
          </ChipRow>
          <NotificationList key={shownList} category={shownList} />
        </>
      )}
    </Screen>
  );
}
