import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useBottomClearance } from '@/hooks/common/useBottomClearance';

export function SettingsPage({ title, children }: { title: string; children: ReactNode }) {
  const paddingBottom = useBottomClearance();
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollView>
        <View className="gap-2 px-4" style={{ paddingBottom }}>
          {children}
        </View>
      </ScrollView>
    </Screen>
  );
}
