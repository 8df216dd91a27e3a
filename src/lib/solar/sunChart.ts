import type { Position } from '@/lib/geo/bounds';

import type { Interval } from './interval';
import { getSunPosition } from './sunPosition';

const SEGMENT_COUNT = 144;
/** The horizon stays in view, with this many degrees on both of its sides. */
const HORIZON_MARGIN = 10;

export interface SunSample {
  /** From 0 at the start of the day to 1 at its end. */
  fraction: number;
  elevation: number;
}

export function sampleSunPath(position: Position, { start, end }: Interval): SunSample[] {
  return Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
    const fraction = index / SEGMENT_COUNT;
    const { elevation } = getSunPosition(position, start + (end - start) * fraction);
    return { fraction, elevation };
  });
}

/** Returns a function that maps an elevation to a y coordinate between `top` and `bottom`. */
export function createElevationScale(samples: SunSample[], top: number, bottom: number) {
  const elevations = samples.map(({ elevation }) => elevation);
  const max = Math.max(HORIZON_MARGIN, ...elevations);
  const min = Math.min(-HORIZON_MARGIN, ...elevations);
  return (elevation: number) => top + ((max - elevation) / (max - min)) * (bottom - top);
}
