import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { AuthorRow } from '@/components/layout/AuthorRow';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useFieldChanges } from '@/hooks/editing/useFieldChanges';

import { FieldChange } from './FieldChange';

interface RevisionCardProps {
  revision: Schemas['SpotRevisionDetail'];
  /** Given to moderators only. */
  onRevert?: () => void;
}

export function RevisionCard({ revision, onRevert }: RevisionCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const changes = useFieldChanges(revision);
  const { editor, number, revertedNumber } = revision;
  const time = formatDate(revision.createdAt, { dateStyle: 'medium', timeStyle: 'short' });
  return (
    <Card className="mb-3 gap-3 p-4">
      <View className="flex-row items-center justify-between gap-3">
        {editor ? (
          <AuthorRow user={editor} caption={time} />
        ) : (
          <Text variant="secondary" color="textMuted" className="shrink">
            {t('editing.history.deletedEditor')} · {time}
          </Text>
        )}
        <Text variant="badge" color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {t('editing.history.number', { number })}
        </Text>
      </View>
      {revertedNumber !== null && (
        <Badge
          variant="accent"
          icon={Undo2}
          label={t('editing.history.reverts', { number: revertedNumber })}
        />
      )}
      {changes.map((change) => (
        <FieldChange key={change.label} {...change} />
      ))}
      {onRevert && (
        <Button
          label={t('editing.history.revert')}
          icon={Undo2}
          variant="danger"
          isCompact
          onPress={onRevert}
        />
      )}
    </Card>
  );
}
