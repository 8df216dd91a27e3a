import { useNavigation } from '@react-navigation/native';
import { useRecyclingState } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReportGroup } from '@/api/moderation';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';

const EXCERPT_LENGTH = 240;

export function ReportedContent({ group }: { group: ReportGroup }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [group.id]);
  const { title, text, media } = group.preview;
  const characters = [...text];
  const isTruncated = !isExpanded && characters.length > EXCERPT_LENGTH;
  return (
    <View className="gap-2">
      {title !== '' && <Text variant="cardTitle">{title}</Text>}
      {text !== '' && (
        <View className="items-start">
          <Text className="max-w-full">
            {isTruncated ? `${characters.slice(0, EXCERPT_LENGTH).join('')}…` : text}
          </Text>
          {isTruncated && (
            <TextButton
              label={t('community.moderation.showMore')}
              onPress={() => setIsExpanded(true)}
            />
          )}
        </View>
      )}
      {media.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {media.map((item, index) => (
            <Touchable
              key={item.id}
              aria-label={t('media.openPhoto', { position: index + 1, total: media.length })}
              className="h-[72px] w-[72px] overflow-hidden rounded-thumbnail"
              onPress={() => navigation.navigate('MediaViewer', { media, initialIndex: index })}
            >
              <Photo uri={item.thumbnailUrl} blurhash={item.blurhash} />
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}
