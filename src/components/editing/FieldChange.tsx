import { clsx } from 'clsx';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { diffWords } from '@/lib/editing/wordDiff';

const SIDES = [
  { name: 'before', border: 'border-danger', color: 'danger', mark: 'line-through' },
  { name: 'after', border: 'border-success', color: 'success', mark: 'underline' },
] as const;

/** One field before and after an edit, with the changed words marked. */
export function FieldChange({
  label,
  before,
  after,
}: {
  label: string;
  before: string;
  after: string;
}) {
  const { t } = useTranslation();
  const runs = useMemo(() => diffWords(before, after), [before, after]);
  return (
    <View className="gap-2 border-t border-border pt-3">
      <Text variant="bodyStrong">{label}</Text>
      {SIDES.map(({ name, border, color, mark }) => (
        <View key={name} className={clsx('border-l-2 pl-3', border)}>
          <Text variant="label" color="textMuted">
            {t(`editing.history.${name}`)}
          </Text>
          <Text color="textMuted">
            {runs[name].length === 0 && t('editing.history.emptyValue')}
            {runs[name].map(({ text, isChanged }, index) => (
              <Text
                key={index}
                color={isChanged ? color : 'text'}
                className={clsx(isChanged && mark)}
              >
                {text}
              </Text>
            ))}
          </Text>
        </View>
      ))}
    </View>
  );
}
