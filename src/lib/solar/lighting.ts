import { BLUE_BAND, DARKNESS_BAND, GOLDEN_BAND } from './elevationBands';

const MAX_BACKLIT_ANGLE = 45;
const MIN_FRONT_LIT_ANGLE = 135;
const MIN_OVERHEAD_ELEVATION = 70;

export function getLightPhase(elevation: number) {
  if (elevation > GOLDEN_BAND.max) return 'daylight';
  if (elevation >= GOLDEN_BAND.min) return 'golden';
  if (elevation >= BLUE_BAND.min) return 'blue';
  return elevation > DARKNESS_BAND.max ? 'twilight' : 'night';
}

/** How the sun lights the subject of a camera that points to `shootingDirection`, if at all. */
export function getSubjectLighting(
  sun: { elevation: number; azimuth: number },
  shootingDirection: number,
) {
  if (sun.elevation < GOLDEN_BAND.min) return null;
  if (sun.elevation >= MIN_OVERHEAD_ELEVATION) return 'overhead';
  const angle = Math.abs(((sun.azimuth - shootingDirection + 540) % 360) - 180);
  if (angle <= MAX_BACKLIT_ANGLE) return 'back';
  return angle >= MIN_FRONT_LIT_ANGLE ? 'front' : 'side';
}
