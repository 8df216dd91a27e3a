import { clsx } from 'clsx';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/theme/theme';

interface AddMediaButtonProps {
  label: string;
  /** Shown with the label. Without it, the button is an icon that fills a grid cell. */
  description?: string;
  isLoading: boolean;
  onPress: () => void;
}

export function AddMediaButton({ label, description, isLoading, onPress }: AddMediaButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      accessibilityHint={description}
      disabled={isLoading}
      className={clsx(
        'items-center justify-center border border-dashed border-inputBorder bg-surface',
        description ? 'gap-1 rounded-card px-6 py-7' : 'flex-1 rounded-thumbnail',
      )}
      onPress={onPress}
    >
      <View className="h-14 w-14 items-center justify-center rounded-full bg-accentSoft">
        {isLoading ? (
          <ActivityIndicator color={colors.accentText} aria-hidden />
        ) : (
          <Icon icon={ImagePlus} size={24} color="accentText" />
        )}
      </View>
      {description && (
        <>
          <Text variant="button" className="mt-2 text-center">
            {label}
          </Text>
          <Text variant="secondary" color="textMuted" className="text-center">
            {description}
          </Text>
        </>
      )}
    </Touchable>
  );
}
