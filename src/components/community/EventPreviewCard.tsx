import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isRemovedError } from '@/api/ApiError';
import { createDynamicDetailQuery } from '@/api/dynamics';
import { InlineError } from '@/components/layout/InlineError';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Photo } from '@/components/ui/Photo';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { findEventInfo } from '@/lib/community/events';

import { EventSummary } from './EventSummary';

export function EventPreviewCard({ dynamicId }: { dynamicId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: dynamic, error, refetch } = useQuery(createDynamicDetailQuery(dynamicId));
  if (isRemovedError(error)) {
    return <Notice icon={EyeOff} iconColor="textMuted" text={t('community.event.removed')} />;
  }
  if (!dynamic && error) return <InlineError error={error} onRetry={refetch} />;
  if (!dynamic) {
    return (
      <Card className="min-h-[132px] justify-center px-3.5">
        <RowsSkeleton rowCount={1} />
      </Card>
    );
  }

  const event = findEventInfo(dynamic);
  const [image] = dynamic.images;
  return (
    <Card>
      <Touchable
        role="link"
        className="gap-2.5 p-3"
        onPress={() => navigation.navigate('DynamicDetail', { dynamicId })}
      >
        <View className="flex-row items-center gap-3">
          {event && <EventSummary event={event} />}
          {image && (
            <View className="h-[52px] w-[52px] overflow-hidden rounded-thumbnail">
              <Photo uri={image.thumbnailUrl} blurhash={image.blurhash} />
            </View>
          )}
          <Icon icon={ChevronRight} size={18} color="textMuted" />
        </View>
        <Text numberOfLines={2}>{dynamic.body}</Text>
      </Touchable>
    </Card>
  );
}
