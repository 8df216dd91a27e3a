import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { AddToCollectionButton } from '@/components/collections/AddToCollectionButton';
import { LikeButton } from '@/components/reactions/LikeButton';
import { SaveButton } from '@/components/reactions/SaveButton';
import { Icon } from '@/components/ui/Icon';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatters } from '@/hooks/common/useFormatters';
import { shareLink } from '@/lib/shareLink';

export function WorkActionBar({ work }: { work: Schemas['WorkSummary'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortCount } = useFormatters();
  const shareTitle = t('works.byAuthor', { name: work.author.displayName });
  return (
    <View className="flex-row flex-wrap items-center px-2 pt-1">
      <LikeButton work={work} variant="plain" />
      <Touchable
        aria-label={t('works.showComments', { count: work.commentCount })}
        className="h-11 flex-row items-center gap-1.5 px-2"
        onPress={() => navigation.navigate('Comments', { targetType: 'work', targetId: work.id })}
      >
        <Icon icon={MessageCircle} size={22} />
        <Text maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {formatShortCount(work.commentCount)}
        </Text>
      </Touchable>
      <View className="ml-auto flex-row">
        <Touchable
          aria-label={t('common.share')}
          className="h-11 w-11 items-center justify-center"
          onPress={() => shareLink(shareTitle, `works/${work.id}`)}
        >
          <Icon icon={Share} size={22} />
        </Touchable>
        <AddToCollectionButton work={work} />
        <SaveButton targetType="work" target={work} variant="plain" />
      </View>
    </View>
  );
}
