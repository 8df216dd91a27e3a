import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { CANVAS_HEIGHT, CANVAS_WIDTH } from '@/lib/artwork/paths';

/**
 * Covers its parent with a decorative 400 x 300 drawing. Cards crop the top and bottom 30 units and
 * squares crop 50 units from each side, so a scene keeps its subject inside those margins.
 */
export function ArtworkCanvas({ children }: PropsWithChildren) {
  return (
    <View aria-hidden style={styles.container}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
      >
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
