import { useCallback, useEffect } from 'react';

import type { Position } from '@/lib/geo/bounds';
import type { LocationService } from '@/services/location/types';
import { useServices } from '@/services/services';
import { usePositionStore } from '@/stores/positionStore';

async function refreshPosition(location: LocationService, permission: Promise<boolean>) {
  const position = await permission
    .then((isGranted) => (isGranted ? location.getPosition() : null))
    // Location services are switched off, or the device has no fix.
    .catch(() => null);
  usePositionStore.setState({ position });
  return position;
}

/**
 * `position` is known once permission is granted; mounting never prompts.
 * `requestPosition` prompts if needed, and resolves null on denial or without a fix.
 */
export function useDevicePosition() {
  const { location } = useServices();
  const position = usePositionStore((state) => state.position);

  useEffect(() => {
    void refreshPosition(location, location.hasPermission());
  }, [location]);

  const requestPosition = useCallback(
    (): Promise<Position | null> => refreshPosition(location, location.requestPermission()),
    [location],
  );

  return { position, requestPosition };
}
