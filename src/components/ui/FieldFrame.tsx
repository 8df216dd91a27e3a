import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  counter?: { count: number; limit: number };
  children: ReactNode;
}

/** The label, character counter, hint and error around any form control. */
export function FieldFrame({ label, hint, error, counter, children }: FieldFrameProps) {
  return (
    <View className="gap-2">
      <View className="flex-row justify-between gap-3">
        <Text variant="label" color="textMuted" className="shrink">
          {label}
        </Text>
        {counter && (
          <Text variant="tab" color={counter.count > counter.limit ? 'danger' : 'textMuted'}>
            {counter.count} / {counter.limit}
          </Text>
        )}
      </View>
      {children}
      {error && (
        <Text role="alert" variant="secondary" color="danger">
          {error}
        </Text>
      )}
      {!error && hint && (
        <Text variant="secondary" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}
