import { useState } from 'react';
import { Keyboard } from 'react-native';

import { createBoundsAround, getLongitudeSpan, type Position } from '@/lib/geo/bounds';
import { usePinPickerStore } from '@/stores/pinPickerStore';

import { getLastViewedBounds, useMapCamera } from './useMapCamera';

const EXACT_RADIUS_METERS = 200;
const SETTLEMENT_RADIUS_METERS = 2500;
// In a wider view a fingertip covers kilometres, so a tap also zooms in for a second, finer one.
const MAX_PRECISE_LONGITUDE_SPAN = 0.5;
const TAP_ZOOM_FACTOR = 1 / 8;

/** The pin picker's pin, search text and camera. */
export function usePinPicker() {
  const { initialPosition } = usePinPickerStore.getState();
  const [pin, setPin] = useState(initialPosition);
  const [text, setText] = useState('');
  const camera = useMapCamera(() =>
    initialPosition
      ? createBoundsAround(initialPosition, EXACT_RADIUS_METERS)
      : getLastViewedBounds(),
  );

  function movePin({ lat, lng }: Position): void {
    Keyboard.dismiss();
    setText('');
    setPin({ lat, lng });
  }

  function movePinAndCamera(position: Position, radiusMeters: number): void {
    movePin(position);
    camera.moveTo(createBoundsAround(position, radiusMeters));
  }

  function movePinToTap(position: Position): void {
    // While suggestions are open, a tap beside them only closes them.
    if (text !== '') return setText('');
    movePin(position);
    if (getLongitudeSpan(camera.visibleBounds) > MAX_PRECISE_LONGITUDE_SPAN) {
      camera.centerOn(position, TAP_ZOOM_FACTOR);
    }
  }

  return {
    pin,
    text,
    setText,
    camera,
    movePin,
    movePinToTap,
    movePinToPosition: (position: Position) => movePinAndCamera(position, EXACT_RADIUS_METERS),
    movePinToSettlement: (position: Position) =>
      movePinAndCamera(position, SETTLEMENT_RADIUS_METERS),
  };
}
