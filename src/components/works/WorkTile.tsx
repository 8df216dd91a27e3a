import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { LikeButton } from '@/components/reactions/LikeButton';
import { Text } from '@/components/ui/Text';

import { WorkThumbnail } from './WorkThumbnail';

// Only a shape past these is cropped, so that no tile fills the screen or is too thin to tap.
const MIN_ASPECT_RATIO = 9 / 20;
const MAX_ASPECT_RATIO = 3;

/** A work in a masonry column: its cover in its own proportions, a title and the like button. */
export function WorkTile({ work }: { work: Schemas['WorkSummary'] }) {
  const { width, height } = work.cover;
  const aspectRatio = Math.min(Math.max(width / height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
  const title = work.caption.split('\n')[0] || work.spot?.name;
  return (
    <View>
      <WorkThumbnail work={work} aspectRatio={aspectRatio} />
      {title && (
        <Text variant="secondaryStrong" numberOfLines={2} className="-mb-2 px-1 pt-2">
          {title}
        </Text>
      )}
      <View className="min-h-11 flex-row items-center pl-1">
        <Text variant="secondary" color="textMuted" numberOfLines={1} className="flex-1">
          {work.author.displayName}
        </Text>
        <LikeButton work={work} variant="card" />
      </View>
    </View>
  );
}
