import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createSpotListQuery } from '@/api/spots';
import { NoResults } from '@/components/discover/NoResults';
import { SpotTypeHeader } from '@/components/discover/SpotTypeHeader';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { SpotList } from '@/components/spots/SpotList';
import type { ScreenProps } from '@/navigation/types';
import { spotTypeIcons } from '@/theme/spotTypeIcons';

export function SpotTypeScreen({ route }: ScreenProps<'SpotType'>) {
  const { t } = useTranslation();
  const { type } = route.params;
  const [countryCode, setCountryCode] = useState<string>();
  const query = useInfiniteQuery(createSpotListQuery({ type: [type], countryCode }));
  const empty = {
    icon: spotTypeIcons[type],
    title: t('discover.empty.spots'),
    message: t('discover.empty.spotsHint'),
  };
  return (
    <Screen>
      <ScreenHeader title={t(`spots.types.${type}`)} />
      <SpotList
        query={query}
        header={
          <SpotTypeHeader type={type} countryCode={countryCode} onSelectCountry={setCountryCode} />
        }
        emptyState={<NoResults empty={empty} />}
      />
    </Screen>
  );
}
