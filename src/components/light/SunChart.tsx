import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useLightFormatters } from '@/hooks/light/useLightFormatters';
import type { LightPlan } from '@/hooks/light/useLightPlan';
import { GOLDEN_BAND } from '@/lib/solar/elevationBands';
import { MINUTE_MS } from '@/lib/solar/interval';
import { createElevationScale, sampleSunPath } from '@/lib/solar/sunChart';
import { useTheme } from '@/theme/theme';

import { CHART_HEIGHT, SunCurve } from './SunCurve';

const HALO_RADIUS = 13;
const CURVE_BOTTOM = CHART_HEIGHT - 24;
const PAN_THRESHOLD = 6;
const ACCESSIBILITY_STEP_MS = 30 * MINUTE_MS;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The sun's elevation through the day. A tap or a horizontal drag selects a time. */
export function SunChart({ plan }: { plan: LightPlan }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { position, dayRange, instant, sun, selectInstant } = plan;
  const { formatLocalTime } = useLightFormatters(plan.timeZone);
  const [width, setWidth] = useState(0);
  const samples = useMemo(() => sampleSunPath(position, dayRange), [position, dayRange]);
  const getY = useMemo(() => createElevationScale(samples, HALO_RADIUS, CURVE_BOTTOM), [samples]);

  const isMeasured = width > 0;
  const dayLengthMs = dayRange.end - dayRange.start;
  const selectX = ({ x }: { x: number }) =>
    selectInstant(dayRange.start + (x / width) * dayLengthMs);
  const gesture = Gesture.Race(
    Gesture.Pan()
      .enabled(isMeasured)
      .runOnJS(true)
      .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
      .failOffsetY([-2 * PAN_THRESHOLD, 2 * PAN_THRESHOLD])
      .onUpdate(selectX),
    Gesture.Tap().enabled(isMeasured).runOnJS(true).maxDistance(PAN_THRESHOLD).onEnd(selectX),
  );

  const sunX = ((instant - dayRange.start) / dayLengthMs) * width;
  const sunY = getY(sun.elevation);
  const backgroundColor = sun.elevation < GOLDEN_BAND.min ? colors.blueHour : colors.accent;
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        // Only this role, and not `role="slider"`, lets VoiceOver step the value.
        accessibilityRole="adjustable"
        aria-label={t('light.chartLabel')}
        aria-valuemin={0}
        aria-valuemax={dayLengthMs / MINUTE_MS}
        aria-valuenow={Math.round((instant - dayRange.start) / MINUTE_MS)}
        aria-valuetext={formatLocalTime(instant)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          selectInstant(instant + (actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP_MS)
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={{ height: CHART_HEIGHT }}
      >
        {isMeasured && (
          <>
            <SunCurve samples={samples} width={width} getY={getY} />
            <View
              className="absolute -bottom-1 w-px bg-textMuted"
              style={{ left: sunX - 0.5, top: sunY }}
            />
            <View
              className="absolute items-center justify-center"
              style={{
                left: sunX - HALO_RADIUS,
                top: sunY - HALO_RADIUS,
                width: 2 * HALO_RADIUS,
                height: 2 * HALO_RADIUS,
              }}
            >
              <View
                className="absolute inset-0 rounded-full opacity-25"
                style={{ backgroundColor }}
              />
              <View className="h-3.5 w-3.5 rounded-full" style={{ backgroundColor }} />
            </View>
          </>
        )}
      </View>
    </GestureDetector>
  );
}
