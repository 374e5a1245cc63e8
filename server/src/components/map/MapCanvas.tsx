import { calculateBounds, decodePath } from '@staulotse/core/geometry';
import { CITY_BOUNDS } from '@staulotse/core/region';
import { canvas, latLngBounds, type LatLngBounds } from 'leaflet';
import { use, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MapContainer, ScaleControl, TileLayer, useMap, ZoomControl } from 'react-leaflet';
import { TileSourceContext } from './tileSourceContext';

const FOCUS_MARGIN_M = 700;
const CLICK_TOLERANCE_PX = 2;

function calculateViewBounds(focusGeometry: string | undefined): LatLngBounds {
  const { south, west, north, east } = focusGeometry
    ? calculateBounds(decodePath(focusGeometry), FOCUS_MARGIN_M)
    : CITY_BOUNDS;
  return latLngBounds([south, west], [north, east]);
}

interface MapCanvasProps {
  /** An encoded polyline. The view moves to it whenever it changes. */
  focusGeometry?: string;
  children: ReactNode;
}

function MapViewport({ focusGeometry }: Pick<MapCanvasProps, 'focusGeometry'>): null {
  const map = useMap();

  // Leaflet observes only the window's size, but a banner or a panel also resizes the map.
  useEffect(() => {
    const observer = new ResizeObserver(() => map.invalidateSize());
    observer.observe(map.getContainer());
    return () => observer.disconnect();
  }, [map]);

  useEffect(() => {
    if (!focusGeometry) return;
    map.invalidateSize().fitBounds(calculateViewBounds(focusGeometry), { animate: false });
  }, [map, focusGeometry]);

  return null;
}

/** Replaces Leaflet's attribution control, which would parse `text` as HTML. */
function MapAttribution({ text }: { text: string }): ReactNode {
  return (
    <p className="pointer-events-none absolute right-0 bottom-0 z-1000 max-w-[calc(100%-7rem)] rounded-tl-md bg-background/85 py-0.5 pr-2.5 pl-1.5 text-[11px] wrap-anywhere text-secondary">
      {text}
    </p>
  );
}

/** Leaflet needs `window` on import, so load every module that uses this with `ssr: false`. */
export function MapCanvas({ focusGeometry, children }: MapCanvasProps): ReactNode {
  const { t } = useTranslation();
  const { urlTemplate, attribution } = use(TileSourceContext);
  const [initialBounds] = useState(() => calculateViewBounds(focusGeometry));
  const [renderer] = useState(() => canvas({ tolerance: CLICK_TOLERANCE_PX }));
  return (
    <MapContainer
      bounds={initialBounds}
      renderer={renderer}
      minZoom={8}
      maxZoom={18}
      // Tiles are blurred between zoom levels.
      zoomSnap={urlTemplate ? 1 : 0.25}
      zoomControl={false}
      attributionControl={false}
      doubleClickZoom={false}
      className="isolate size-full"
    >
      {urlTemplate && <TileLayer url={urlTemplate} />}
      {attribution && <MapAttribution text={attribution} />}
      <ZoomControl
        position="topright"
        zoomInTitle={t('common.zoomIn')}
        zoomOutTitle={t('common.zoomOut')}
      />
      <ScaleControl imperial={false} />
      {children}
      <MapViewport focusGeometry={focusGeometry} />
    </MapContainer>
  );
}
