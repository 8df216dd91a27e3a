import { Map as LeafletMap } from 'leaflet';
import { createContext, useCallback, useState } from 'react';

const MAX_ZOOM = 19;

export const LeafletMapContext = createContext<LeafletMap | null>(null);

/** Creates a map in the element that receives `attachMap`. `isVisible` is false in a hidden tab. */
export function useLeafletMap(isStatic: boolean) {
  const [map, setMap] = useState<LeafletMap | null>(null);
  const [isVisible, setIsVisible] = useState(false);

  const attachMap = useCallback(
    (container: HTMLDivElement) => {
      const leafletMap = new LeafletMap(container, {
        center: [0, 0],
        zoom: 1,
        maxZoom: MAX_ZOOM,
        zoomSnap: 0,
        // The base map is redrawn on each move, which a CSS zoom transition would not report.
        zoomAnimation: false,
        zoomControl: false,
        attributionControl: false,
        trackResize: false,
        dragging: !isStatic,
        keyboard: !isStatic,
        scrollWheelZoom: !isStatic,
      });
      const observer = new ResizeObserver(() => {
        const hasSize = container.clientWidth > 0 && container.clientHeight > 0;
        if (hasSize) {
          leafletMap.invalidateSize();
          leafletMap.options.minZoom = Math.log2(container.clientWidth / 256);
          setMap(leafletMap);
        }
        setIsVisible(hasSize);
      });
      observer.observe(container);
      return () => {
        observer.disconnect();
        leafletMap.remove();
      };
    },
    [isStatic],
  );

  return { map, isVisible, attachMap };
}
