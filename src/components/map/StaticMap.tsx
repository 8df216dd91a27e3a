import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Bounds } from '@/lib/geo/bounds';
import { useServices } from '@/services/services';

/** A map picture that fills its parent. Touches pass through it, and screen readers skip it. */
export function StaticMap({ bounds, children }: { bounds: Bounds; children?: ReactNode }) {
  const { t } = useTranslation();
  const { map } = useServices();
  // The map moves for each new object, so an equal one from a later render is ignored.
  const [requestedBounds, setRequestedBounds] = useState(bounds);
  if (JSON.stringify(bounds) !== JSON.stringify(requestedBounds)) setRequestedBounds(bounds);
  return (
    <View aria-hidden className="absolute inset-0" style={{ pointerEvents: 'none' }}>
      <map.Surface label={t('map.label')} requestedBounds={requestedBounds} isStatic>
        {children}
      </map.Surface>
    </View>
  );
}
