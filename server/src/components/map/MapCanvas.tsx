import { calculateBounds, decodePath, type Bounds } from '@staulotse/core/geometry';
import { CITY_BOUNDS } from '@staulotse/core/region';
import { canvas, latLngBounds, type LatLngBounds } from 'leaflet';
import { use, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MapContainer, ScaleControl, TileLayer, useMap, ZoomControl } from 'react-leaflet';
import { TileUrlContext } from './tileUrlContext';

const FOCUS_MARGIN_M = 700;
const CLICK_TOLERANCE_PX = 2;

function convertBounds({ south, west, north, east }: Bounds): LatLngBounds {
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
    const bounds = calculateBounds(decodePath(focusGeometry), FOCUS_MARGIN_M);
    map.invalidateSize().fitBounds(convertBounds(bounds), { animate: false });
  }, [map, focusGeometry]);

  return null;
}

/** Leaflet needs `window` on import, so load every module that uses this with `ssr: false`. */
export function MapCanvas({ focusGeometry, children }: MapCanvasProps): ReactNode {
  const { t } = useTranslation();
  const tileUrlTemplate = use(TileUrlContext);
  const [renderer] = useState(() => canvas({ tolerance: CLICK_TOLERANCE_PX }));
  return (
    <MapContainer
      bounds={convertBounds(CITY_BOUNDS)}
      renderer={renderer}
      minZoom={8}
      maxZoom={18}
      // Tiles are blurred between zoom levels.
      zoomSnap={tileUrlTemplate ? 1 : 0.25}
      zoomControl={false}
      attributionControl={false}
      doubleClickZoom={false}
      className="isolate size-full"
    >
      {tileUrlTemplate && <TileLayer url={tileUrlTemplate} />}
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
