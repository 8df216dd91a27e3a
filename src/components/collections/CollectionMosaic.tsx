import Layers from 'lucide-react-native/icons/layers';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Icon } from '@/components/ui/Icon';

import { ItemCover } from './ItemCover';

/** Fills its parent with up to three thumbnails: a large one, and the others stacked beside it. */
export function CollectionMosaic({ thumbnails }: { thumbnails: Schemas['CollectionThumbnail'][] }) {
  const [first, ...others] = thumbnails;
  if (!first) {
    return (
      <View className="absolute inset-0 items-center justify-center bg-surfaceRaised">
        <Icon icon={Layers} size={32} color="textMuted" />
      </View>
    );
  }
  return (
    <View className="absolute inset-0 flex-row gap-0.5">
      <View className="flex-[2] overflow-hidden bg-surfaceRaised">
        <ItemCover {...first} size="card" />
      </View>
      {others.length > 0 && (
        <View className="flex-1 gap-0.5">
          {others.map((thumbnail, index) => (
            <View key={index} className="flex-1 overflow-hidden bg-surfaceRaised">
              <ItemCover {...thumbnail} size="thumbnail" />
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
