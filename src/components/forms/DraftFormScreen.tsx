import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { requestConfirmation } from '@/stores/feedbackStore';

import { FormScreen } from './FormScreen';

interface DraftFormScreenProps {
  title: string;
  draft: { hasDraft: boolean; deleteDraft: () => void };
  /** Defaults to "Publish". */
  submitLabel?: string;
  /** Disables the button and says why, for example while uploads run. */
  blockedReason?: string;
  isSubmitting: boolean;
  onSubmit: () => void;
  children: ReactNode;
}

/** The frame of the four create forms: discard, publish, and the offline notice. */
export function DraftFormScreen({
  title,
  draft,
  submitLabel,
  blockedReason,
  isSubmitting,
  onSubmit,
  children,
}: DraftFormScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const disabledReason = useIsOnline() ? blockedReason : t('common.form.offline');

  function confirmDiscard(): void {
    requestConfirmation({
      title: t('common.form.discardTitle'),
      message: t('common.form.discardMessage'),
      confirmLabel: t('common.form.discard'),
      onConfirm: () => {
        draft.deleteDraft();
        navigation.goBack();
      },
    });
  }

  return (
    <FormScreen
      title={title}
      headerAction={
        draft.hasDraft && (
          <IconButton icon={Trash} label={t('common.form.discardDraft')} onPress={confirmDiscard} />
        )
      }
      footer={
        <>
          {disabledReason && (
            <Text variant="secondary" color="textMuted" className="text-center">
              {disabledReason}
            </Text>
          )}
          <Button
            label={submitLabel ?? t('common.form.publish')}
            disabled={Boolean(disabledReason)}
            isLoading={isSubmitting}
            onPress={onSubmit}
          />
        </>
      }
    >
      {/* A publish waits for its uploads, and would not include a change made meanwhile. */}
      <View
        // Otherwise the change of pointerEvents moves every field to another native parent.
        collapsable={false}
        className="gap-5"
        style={{ pointerEvents: isSubmitting ? 'none' : 'auto' }}
      >
        {children}
      </View>
    </FormScreen>
  );
}
