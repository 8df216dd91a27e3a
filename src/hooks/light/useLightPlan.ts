import { useMemo, useState } from 'react';

import type { Schemas } from '@/api/types';
import { computeDayLight } from '@/lib/solar/dayLight';
import { getMidpoint, MINUTE_MS, roundToMinute } from '@/lib/solar/interval';
import { getLocalDate, getLocalDayRange, resolveTimeZone } from '@/lib/solar/localTime';
import { getSunPosition } from '@/lib/solar/sunPosition';

import { useCurrentMinute } from './useCurrentMinute';

export type LightPlan = ReturnType<typeof useLightPlan>;

/** The date and time that the user is inspecting at `spot`. Both follow the clock until chosen. */
export function useLightPlan(spot: Schemas['SpotSummary']) {
  const { lat, lng } = spot;
  const now = useCurrentMinute();
  const timeZone = resolveTimeZone(spot);
  const [selectedDate, setSelectedDate] = useState<number | null>(null);
  const [selectedInstant, setSelectedInstant] = useState<number | null>(null);

  const position = useMemo(() => ({ lat, lng }), [lat, lng]);
  const today = useMemo(() => getLocalDate(now, timeZone), [now, timeZone]);
  const date = selectedDate ?? today;
  const dayRange = useMemo(() => getLocalDayRange(date, timeZone), [date, timeZone]);
  const dayLight = useMemo(() => computeDayLight(position, dayRange), [position, dayRange]);

  const isToday = date === today;
  const defaultInstant = isToday
    ? now
    : (dayLight.evening.goldenHour?.start ?? getMidpoint(dayRange));
  const instant = Math.min(
    Math.max(selectedInstant ?? defaultInstant, dayRange.start),
    dayRange.end - MINUTE_MS,
  );

  return {
    position,
    timeZone,
    now,
    today,
    date,
    isToday,
    dayRange,
    dayLight,
    instant,
    sun: getSunPosition(position, instant),
    isLive: isToday && selectedInstant === null,
    /** Null returns to the present. */
    selectDate(newDate: number | null): void {
      setSelectedDate(newDate);
      setSelectedInstant(null);
    },
    selectInstant(newInstant: number): void {
      // Fixes the date too, so that the chart does not move on at midnight.
      setSelectedDate(date);
      setSelectedInstant(roundToMinute(newInstant));
    },
  };
}
