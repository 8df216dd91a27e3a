import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

interface SignInStepProps {
  title: string;
  intro: string;
  children: ReactNode;
}

export function SignInStep({ title, intro, children }: SignInStepProps) {
  return (
    <>
      <Text role="heading" variant="display">
        {title}
      </Text>
      <Text color="textMuted">{intro}</Text>
      <View className="mt-2 gap-3">{children}</View>
    </>
  );
}
