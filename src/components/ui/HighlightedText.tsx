import { Text, type TextProps } from './Text';

interface HighlightedTextProps extends TextProps {
  /** `start` and `end` are code point indexes into `text`. */
  match: { text: string; start: number; end: number };
}

export function HighlightedText({ match, ...props }: HighlightedTextProps) {
  const characters = [...match.text];
  return (
    <Text {...props}>
      {characters.slice(0, match.start).join('')}
      <Text variant={props.variant} color="accentText">
        {characters.slice(match.start, match.end).join('')}
      </Text>
      {characters.slice(match.end).join('')}
    </Text>
  );
}
