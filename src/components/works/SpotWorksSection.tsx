import { StackActions, useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { createWorkListQuery } from '@/api/works';
import { InlineError } from '@/components/layout/InlineError';
import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useOpenWorkForm } from '@/hooks/works/useOpenWorkForm';

import { ThumbnailsSkeleton } from './WorkGridSkeleton';
import { WorkThumbnail } from './WorkThumbnail';

const PREVIEW_COUNT = 6;

/** The newest works shot at a spot. */
export function SpotWorksSection({ spot }: { spot: Schemas['SpotSummary'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openWorkForm = useOpenWorkForm(spot.id);
  const query = useInfiniteQuery(createWorkListQuery({ spotId: spot.id }));
  const works = query.data?.pages[0]?.items;
  const seeAllAction = {
    label: t('common.seeAll'),
    onPress: () => navigation.dispatch(StackActions.push('SpotWorks', { spotId: spot.id })),
  };
  return (
    <View className="gap-3">
      <View>
        <SectionHeader
          title={t('works.shotHere')}
          action={works && works.length > PREVIEW_COUNT ? seeAllAction : undefined}
        />
        {!works && query.error && <InlineError error={query.error} onRetry={query.refetch} />}
        {works?.length === 0 && <Text color="textMuted">{t('works.beFirst')}</Text>}
        <View className="-mx-1">
          {query.isPending && spot.cover && <ThumbnailsSkeleton count={3} />}
          <View className="flex-row flex-wrap">
            {works?.slice(0, PREVIEW_COUNT).map((work) => (
              <View key={work.id} className="w-1/3 p-1">
                <WorkThumbnail work={work} />
              </View>
            ))}
          </View>
        </View>
      </View>
      <Button
        variant="secondary"
        isCompact
        icon={ImagePlus}
        label={t('works.addYourPhoto')}
        onPress={openWorkForm}
      />
    </View>
  );
}
