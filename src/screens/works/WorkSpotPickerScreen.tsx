import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createSpotListQuery } from '@/api/spots';
import type { Schemas } from '@/api/types';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { SpotRow } from '@/components/spots/SpotRow';
import { SearchField } from '@/components/ui/SearchField';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { StateMessage } from '@/components/ui/StateMessage';
import { useDebouncedValue } from '@/hooks/common/useDebouncedValue';
import type { ScreenProps } from '@/navigation/types';

export function WorkSpotPickerScreen({ navigation }: ScreenProps<'WorkSpotPicker'>) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const q = useDebouncedValue(text.trim()) || undefined;
  const query = useInfiniteQuery({
    ...createSpotListQuery({ q }),
    placeholderData: keepPreviousData,
  });

  function pickSpot({ id, name, type }: Schemas['LinkedSpot']): void {
    navigation.popTo('WorkForm', { pickedSpot: { id, name, type } }, { merge: true });
  }

  return (
    <Screen>
      <ScreenHeader title={t('works.form.chooseSpot')} />
      <View className="px-4 pb-2">
        <SearchField
          autoFocus
          value={text}
          placeholder={t('works.form.searchSpots')}
          onChangeText={setText}
        />
      </View>
      <PagedList
        query={query}
        renderItem={({ item }) => <SpotRow spot={item} onPress={() => pickSpot(item)} />}
        skeleton={<RowsSkeleton />}
        emptyState={
          <StateMessage
            icon={SearchX}
            title={q ? t('common.noResultsFor', { query: q }) : t('works.form.noSpots')}
            message={t('works.form.skipSpot')}
            action={
              q
                ? { label: t('common.clearSearch'), onPress: () => setText('') }
                : { label: t('common.goBack'), onPress: () => navigation.goBack() }
            }
          />
        }
      />
    </Screen>
  );
}
