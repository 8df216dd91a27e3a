import type { ComponentType, ReactNode } from 'react';

import type { Bounds, Position } from '@/lib/geo/bounds';

export interface MapSurfaceProps {
  label: string;
  /** The map opens on these bounds, and moves whenever it receives another object. */
  requestedBounds: Bounds;
  /** The heights that controls cover. Bounds refer to the area between them. */
  insets?: { top: number; bottom: number };
  /** Ignores gestures, as a map inside a scrolling screen must. */
  isStatic?: boolean;
  devicePosition?: Position | null;
  /** Called when the map comes to rest. */
  onBoundsChange?: (bounds: Bounds) => void;
  onPress?: (position: Position) => void;
  /** `Marker` elements. */
  children?: ReactNode;
}

export interface MapMarkerProps {
  position: Position;
  /** The side of the square that is centred on `position`. */
  size: number;
  label: string;
  /** Draws the marker above the others. */
  isRaised?: boolean;
  /** Without this, the phone draws `children` once; change the `key` to draw them again. */
  hasChangingContent?: boolean;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (position: Position) => void;
  children: ReactNode;
}

export interface MapService {
  /** Fills its parent. */
  Surface: ComponentType<MapSurfaceProps>;
  Marker: ComponentType<MapMarkerProps>;
}
