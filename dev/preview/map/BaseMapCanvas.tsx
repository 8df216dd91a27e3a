import type { Map as LeafletMap } from 'leaflet';
import { useEffect, useRef, useState } from 'react';

import { getMapColors } from '@/theme/mapColors';
import { useTheme } from '@/theme/theme';

import { getCoarseAtlas, loadDetailedAtlas, type Atlas } from './atlas';
import { drawBaseMap, MIN_STREET_ZOOM } from './drawBaseMap';

const MIN_DETAILED_ZOOM = 6;

/** Draws Natural Earth's countries in place of map tiles, which would need a network. */
export function BaseMapCanvas({ map, insetTop }: { map: LeafletMap; insetTop: number }) {
  const { isDark } = useTheme();
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [detailedAtlas, setDetailedAtlas] = useState<Atlas | null>(null);

  useEffect(() => {
    const needsDetail = () => map.getZoom() >= MIN_DETAILED_ZOOM && map.getZoom() < MIN_STREET_ZOOM;

    function redrawCanvas(): void {
      const atlas = detailedAtlas && needsDetail() ? detailedAtlas : getCoarseAtlas();
      if (canvasRef.current)
        drawBaseMap(canvasRef.current, map, atlas, getMapColors(isDark), insetTop);
    }

    function loadDetailIfNeeded(): void {
      if (needsDetail()) void loadDetailedAtlas().then(setDetailedAtlas);
    }

    const handlers = { move: redrawCanvas, resize: redrawCanvas, moveend: loadDetailIfNeeded };
    redrawCanvas();
    map.on(handlers);
    return () => void map.off(handlers);
  }, [map, detailedAtlas, isDark, insetTop]);

  return <canvas ref={canvasRef} aria-hidden style={{ zIndex: -1 }} />;
}
