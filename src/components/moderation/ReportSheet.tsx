import { useMutation, useQueryClient } from '@tanstack/react-query';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { invalidateContent } from '@/api/contentCache';
import { createReport, type ReportTarget } from '@/api/moderation';
import type { Schemas } from '@/api/types';
import { FormError } from '@/components/forms/FormError';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { describeError } from '@/i18n/errorMessages';
import { showToast } from '@/stores/feedbackStore';

const REASONS: Schemas['ReportReason'][] = ['spam', 'abuse', 'wrong_info', 'other'];

export function ReportSheet({ target, onClose }: { target: ReportTarget; onClose: () => void }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const [selectedReason, setSelectedReason] = useState<Schemas['ReportReason']>();
  const report = useMutation({
    mutationFn: createReport,
    onSuccess: () => {
      // This report may be the one that hides the content.
      invalidateContent(queryClient);
      showToast(t('community.report.sent'));
    },
  });

  function sendReport(): void {
    if (selectedReason)
      report.mutate({ ...target, reason: selectedReason }, { onSuccess: onClose });
  }

  return (
    <Sheet title={t('community.report.title')} onClose={onClose}>
      <Text variant="secondary" color="textMuted" className="px-4 pb-2">
        {t('community.report.hint')}
      </Text>
      {REASONS.map((reason) => (
        <ListRow
          key={reason}
          role="radio"
          aria-checked={reason === selectedReason}
          label={t(`community.report.reasons.${reason}`)}
          description={t(`community.report.reasonHints.${reason}`)}
          trailing={
            reason === selectedReason ? (
              <Icon icon={CircleCheck} size={22} color="accentText" />
            ) : (
              <Icon icon={Circle} size={22} color="inputBorder" />
            )
          }
          onPress={() => setSelectedReason(reason)}
        />
      ))}
      <View className="gap-2 px-4 pt-3">
        <FormError message={report.error ? describeError(report.error) : undefined} />
        <Button
          label={t('community.report.send')}
          disabled={!selectedReason}
          isLoading={report.isPending}
          onPress={sendReport}
        />
      </View>
    </Sheet>
  );
}
