import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { ActivityIndicator, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useTheme } from '@/theme/theme';

interface LocateButtonProps {
  label: string;
  isLocating: boolean;
  onPress: () => void;
}

export function LocateButton({ label, isLocating, onPress }: LocateButtonProps) {
  const { colors } = useTheme();
  if (!isLocating) return <IconButton icon={LocateFixed} label={label} onPress={onPress} />;
  return (
    <View className="h-11 w-11 items-center justify-center rounded-full border border-border bg-surface">
      <ActivityIndicator aria-label={label} color={colors.accentText} />
    </View>
  );
}
