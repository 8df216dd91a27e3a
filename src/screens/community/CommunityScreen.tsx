import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createDynamicListQuery, type Dynamic, type DynamicCategory } from '@/api/dynamics';
import { DynamicCard } from '@/components/community/DynamicCard';
import { DynamicsSkeleton } from '@/components/community/DynamicsSkeleton';
import { EmptyFeed } from '@/components/community/EmptyFeed';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { DYNAMIC_CATEGORIES } from '@/theme/dynamicCategories';

export function CommunityScreen() {
  const { t } = useTranslation();
  const [selectedCategory, setSelectedCategory] = useState<DynamicCategory>();
  const query = useInfiniteQuery(createDynamicListQuery(selectedCategory));
  const listRef = useRef<FlashListRef<Dynamic>>(null);
  useScrollToTop(listRef);
  return (
    <Screen>
      <TabHeader title={t('common.tabs.community')} />
      <View className="pb-2">
        <ChipRow>
          {[undefined, ...DYNAMIC_CATEGORIES].map((category) => (
            <Chip
              key={category ?? 'all'}
              label={t(category ? `community.tabs.${category}` : 'common.all')}
              isSelected={category === selectedCategory}
              onPress={() => setSelectedCategory(category)}
            />
          ))}
        </ChipRow>
      </View>
      <PagedList
        key={selectedCategory}
        ref={listRef}
        query={query}
        renderItem={({ item }) => <DynamicCard dynamic={item} />}
        skeleton={<DynamicsSkeleton />}
        emptyState={
          <EmptyFeed
            category={selectedCategory}
            onClearCategory={() => setSelectedCategory(undefined)}
          />
        }
      />
    </Screen>
  );
}
