import { View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

import type { Schemas } from '@/api/types';
import { CommentSection } from '@/components/comments/CommentSection';
import { FirstPhotoPrompt } from '@/components/editing/FirstPhotoPrompt';
import { SpotContribution } from '@/components/editing/SpotContribution';
import { HiddenNotice } from '@/components/layout/HiddenNotice';
import { OfflineNotice } from '@/components/layout/OfflineNotice';
import { LightSection } from '@/components/light/LightSection';
import { TranslationBar } from '@/components/translation/TranslationBar';
import { SpotWorksSection } from '@/components/works/SpotWorksSection';
import { useSpotTranslation } from '@/hooks/translation/useSpotTranslation';

import { RelatedSpots } from './RelatedSpots';
import { SpotActionBar } from './SpotActionBar';
import { SpotHero } from './SpotHero';
import { SpotInfo } from './SpotInfo';
import { SpotTitleBar } from './SpotTitleBar';

export function SpotDetailView({ spot }: { spot: Schemas['SpotDetail'] }) {
  const translation = useSpotTranslation(spot);
  const scrollOffset = useSharedValue(0);
  const trackScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  return (
    <View className="flex-1 bg-background">
      <SpotTitleBar
        spot={spot}
        title={translation.displayedSpot.name}
        onTranslate={() => translation.setIsLanguageSheetOpen(true)}
        scrollOffset={scrollOffset}
      />
      <Animated.ScrollView
        onScroll={trackScroll}
        scrollEventThrottle={16}
        showsVerticalScrollIndicator={false}
      >
        <SpotHero spot={spot} translation={translation} scrollOffset={scrollOffset} />
        <OfflineNotice />
        <View className="gap-4 p-4 pb-8">
          <HiddenNotice status={spot.status} />
          <FirstPhotoPrompt spot={spot} />
          <TranslationBar translation={translation} />
          <SpotInfo translation={translation} />
          <LightSection spot={spot} />
          <RelatedSpots spot={spot} />
          <SpotWorksSection spot={spot} />
          <CommentSection targetType="spot" target={spot} />
          <SpotContribution spot={spot} />
        </View>
      </Animated.ScrollView>
      <SpotActionBar spot={spot} />
    </View>
  );
}
