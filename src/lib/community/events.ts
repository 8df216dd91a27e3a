import type { Schemas } from '@/api/types';
import type { Position } from '@/lib/geo/bounds';
import { resolveTimeZone } from '@/lib/solar/localTime';

import { formatWallClock } from './wallClock';

export interface EventInfo extends Position {
  start: string;
  timeZone: string;
  countryCode: string | null;
  region: string | null;
}

export function findEventInfo(dynamic: Schemas['DynamicDetail']): EventInfo | null {
  const { eventStart: start, eventTimeZone: timeZone, eventLat: lat, eventLng: lng } = dynamic;
  if (start === null || timeZone === null || lat === null || lng === null) return null;
  const { eventCountryCode: countryCode, eventRegion: region } = dynamic;
  return { start, timeZone: resolveTimeZone({ timeZone, lng }), lat, lng, countryCode, region };
}

export function hasStarted(event: EventInfo): boolean {
  return Date.parse(event.start) < Date.now();
}

/** The request body that creates `dynamic`, with the event's start as a wall-clock time. */
export function convertToCreateBody(dynamic: Schemas['DynamicDetail']): Schemas['DynamicCreate'] {
  const event = findEventInfo(dynamic);
  return {
    ...dynamic,
    mediaIds: dynamic.images.map((image) => image.id),
    eventStart: event && formatWallClock(Date.parse(event.start), event.timeZone),
  };
}
