import { StyleSheet, View, type ViewProps } from 'react-native';

const styles = StyleSheet.create({ overlay: { pointerEvents: 'box-none' } });

/** Lays out controls over a map. Touches between them reach the map. */
export function MapOverlay({ style, ...props }: ViewProps) {
  return <View style={[styles.overlay, style]} {...props} />;
}
