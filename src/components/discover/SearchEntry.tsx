import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { countFilterConditions, useFilterStore } from '@/stores/filterStore';

import { FilterSheet } from './FilterSheet';

/** The pill that opens search, with the filter button at its end. */
export function SearchEntry({ origin }: { origin: 'discover' | 'map' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const filter = useFilterStore();
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const isMap = origin === 'map';
  const count = countFilterConditions(filter) + (isMap && filter.category !== 'all' ? 1 : 0);
  return (
    <View className="h-[46px] flex-row rounded-full border border-border bg-surface">
      <Touchable
        className="flex-1 flex-row items-center gap-2.5 pl-4"
        onPress={() => navigation.navigate('Search', { origin })}
      >
        <Icon icon={Search} size={18} color="textMuted" />
        <Text
          color="textMuted"
          className="flex-1"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {t('discover.search.placeholder')}
        </Text>
      </Touchable>
      <Touchable
        aria-label={count > 0 ? t('discover.filter.active', { count }) : t('discover.filter.title')}
        className="min-w-12 flex-row items-center justify-center gap-1.5 px-3"
        onPress={() => setIsFilterOpen(true)}
      >
        <Icon icon={SlidersHorizontal} size={18} color={count > 0 ? 'accentText' : 'textMuted'} />
        {count > 0 && (
          <View className="h-5 min-w-5 items-center justify-center rounded-full bg-accent px-1">
            <Text variant="tab" color="onAccent" allowFontScaling={false}>
              {count}
            </Text>
          </View>
        )}
      </Touchable>
      {isFilterOpen && <FilterSheet hasCategory={isMap} onClose={() => setIsFilterOpen(false)} />}
    </View>
  );
}
