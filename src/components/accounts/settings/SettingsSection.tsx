import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';

/** A card of rows with a separator between them. */
export function SettingsSection({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <View className={title ? undefined : 'mt-4'}>
      {title && <SectionHeader title={title} variant="label" />}
      <Card>
        {Children.toArray(children).map((row, index) => (
          <View key={index} className={index > 0 ? 'border-t border-border' : undefined}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}
