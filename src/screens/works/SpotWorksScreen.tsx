import { useQuery } from '@tanstack/react-query';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useTranslation } from 'react-i18next';

import { createSpotDetailQuery } from '@/api/spots';
import { QueryScreen } from '@/components/layout/QueryScreen';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { IconButton } from '@/components/ui/IconButton';
import { StateMessage } from '@/components/ui/StateMessage';
import { WorkGrid } from '@/components/works/WorkGrid';
import { MasonrySkeleton } from '@/components/works/WorkGridSkeleton';
import { useOpenWorkForm } from '@/hooks/works/useOpenWorkForm';
import type { ScreenProps } from '@/navigation/types';

export function SpotWorksScreen({ route }: ScreenProps<'SpotWorks'>) {
  const { t } = useTranslation();
  const { spotId } = route.params;
  const addAction = { label: t('works.addYourPhoto'), onPress: useOpenWorkForm(spotId) };
  return (
    <QueryScreen query={useQuery(createSpotDetailQuery(spotId))} skeleton={<MasonrySkeleton />}>
      {(spot) => (
        <Screen>
          <ScreenHeader title={spot.name}>
            <IconButton icon={ImagePlus} {...addAction} />
          </ScreenHeader>
          <WorkGrid
            spotId={spotId}
            emptyState={
              <StateMessage icon={ImagePlus} title={t('works.noWorksAtSpot')} action={addAction} />
            }
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
