import type { LatLngBounds } from 'leaflet';
import { useCallback, useState } from 'react';
import { useMap, useMapEvent } from 'react-leaflet';

interface MapView {
  zoom: number;
  bounds: LatLngBounds;
}

export function useMapView(): MapView {
  const map = useMap();
  const readView = useCallback(() => ({ zoom: map.getZoom(), bounds: map.getBounds() }), [map]);
  const [view, setView] = useState(readView);
  useMapEvent(
    'moveend',
    useCallback(() => setView(readView()), [readView]),
  );
  return view;
}
