import { useLinkTo } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReportGroup } from '@/api/moderation';
import { AuthorRow } from '@/components/layout/AuthorRow';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useReviewMutation } from '@/hooks/moderation/useReviewMutation';
import { requestConfirmation } from '@/stores/feedbackStore';

import { ReportedContent } from './ReportedContent';

const DETAIL_PATHS = {
  spot: '/spots',
  work: '/works',
  collection: '/collections',
  dynamic: '/posts',
  comment: null,
};

export function ReportGroupCard({ group }: { group: ReportGroup }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const { formatAge, formatNumber } = useFormatters();
  const review = useReviewMutation();
  const { preview, targetType, targetId } = group;
  const isHidden = preview.status === 'hidden';
  const detailPath = isHidden ? null : DETAIL_PATHS[targetType];
  const targetName = t(`community.moderation.targets.${targetType}`);
  const reportCount = t('community.moderation.reportCount', { count: group.reportCount });
  // The list can recycle this row for another target while a review is pending.
  const isPending = review.isPending && review.variables.target.targetId === targetId;
  const pendingAction = isPending ? review.variables.action : null;

  function confirmHide(): void {
    requestConfirmation({
      title: t('community.moderation.hideTitle'),
      message: t('community.moderation.hideMessage'),
      confirmLabel: t('community.moderation.hide'),
      onConfirm: () => review.mutate({ target: group, action: 'hide' }),
    });
  }

  return (
    <Card role="article" className="mb-3">
      <View className="gap-2 p-3.5 pt-3">
        <View className="flex-row items-center justify-between gap-3">
          <AuthorRow
            user={preview.author}
            caption={`${targetName} · ${formatAge(preview.createdAt)}`}
          />
          {detailPath && (
            <TextButton
              label={t('community.moderation.open')}
              onPress={() => linkTo(`${detailPath}/${targetId}`)}
            />
          )}
        </View>
        <ReportedContent group={group} />
      </View>
      <View className="gap-3 border-t border-border p-3.5">
        <View className="flex-row items-center gap-2">
          <Icon icon={Flag} size={16} color="danger" />
          <Text variant="secondaryStrong" className="shrink">
            {reportCount} · {formatAge(group.reportedAt)}
          </Text>
        </View>
        <View className="flex-row flex-wrap gap-2">
          {isHidden && (
            <Badge icon={EyeOff} variant="accent" label={t('community.moderation.autoHidden')} />
          )}
          {group.reasons.map(({ reason, count }) => (
            <Badge
              key={reason}
              label={`${t(`community.report.reasons.${reason}`)} · ${formatNumber(count)}`}
            />
          ))}
        </View>
        <View className="flex-row gap-2.5">
          <Button
            label={t('community.moderation.dismiss')}
            variant="secondary"
            isCompact
            className="flex-1"
            disabled={pendingAction === 'hide'}
            isLoading={pendingAction === 'dismiss'}
            onPress={() => review.mutate({ target: group, action: 'dismiss' })}
          />
          <Button
            label={t('community.moderation.hide')}
            variant="danger"
            isCompact
            className="flex-1"
            disabled={pendingAction === 'dismiss'}
            isLoading={pendingAction === 'hide'}
            onPress={confirmHide}
          />
        </View>
      </View>
    </Card>
  );
}
