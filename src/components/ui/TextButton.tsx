import { COMPACT_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

/** An inline action, such as "See on map" beside a section title. */
export function TextButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable className="min-h-11 min-w-11 items-center justify-center" onPress={onPress}>
      <Text
        variant="secondaryStrong"
        color="accentText"
        className="text-center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}
