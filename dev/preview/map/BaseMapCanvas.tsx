import type { Map as LeafletMap } from 'leaflet';
import { useEffect, useRef, useState } from 'react';

import { getMapColors } from '@/theme/mapColors';
import { useTheme } from '@/theme/theme';

import { getCoarseAtlas, loadDetailedAtlas, type Atlas } from './atlas';
import { drawBaseMap, MIN_STREET_ZOOM } from './drawBaseMap';
import { loadTownLabels, MIN_TOWN_LABEL_ZOOM, type TownLabel } from './townLabels';

const MIN_DETAILED_ZOOM = 6;

function needsDetailedAtlas(map: LeafletMap): boolean {
  return map.getZoom() >= MIN_DETAILED_ZOOM && map.getZoom() < MIN_STREET_ZOOM;
}

/** Draws Natural Earth's countries and GeoNames' towns in place of tiles, which need a network. */
export function BaseMapCanvas({ map, insetTop }: { map: LeafletMap; insetTop: number }) {
  const { isDark } = useTheme();
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [detailedAtlas, setDetailedAtlas] = useState<Atlas | null>(null);
  const [townLabels, setTownLabels] = useState<TownLabel[]>([]);

  useEffect(() => {
    let controller = new AbortController();

    function loadDetails(): void {
      controller.abort();
      controller = new AbortController();
      // If a request fails, the map stays usable with what it already has.
      if (needsDetailedAtlas(map)) loadDetailedAtlas().then(setDetailedAtlas, () => {});
      if (map.getZoom() >= MIN_TOWN_LABEL_ZOOM) {
        loadTownLabels(map, controller.signal).then(setTownLabels, () => {});
      }
    }

    map.on('moveend', loadDetails);
    return () => {
      controller.abort();
      map.off('moveend', loadDetails);
    };
  }, [map]);

  useEffect(() => {
    function redrawCanvas(): void {
      if (!canvasRef.current) return;
      const atlas = detailedAtlas && needsDetailedAtlas(map) ? detailedAtlas : getCoarseAtlas();
      drawBaseMap(canvasRef.current, map, {
        atlas,
        townLabels,
        colors: getMapColors(isDark),
        insetTop,
      });
    }

    redrawCanvas();
    map.on('move resize', redrawCanvas);
    return () => void map.off('move resize', redrawCanvas);
  }, [map, detailedAtlas, townLabels, isDark, insetTop]);

  return <canvas ref={canvasRef} aria-hidden style={{ zIndex: -1 }} />;
}
