import type { Coordinate } from '@staulotse/core/schemas/common';
import { useEffect } from 'react';
import { useMapEvent } from 'react-leaflet';
import { roundCoordinate } from './MapMarker';

const CURSOR_CLASS_NAMES = ['cursor-crosshair', '[&_canvas]:cursor-crosshair'];

/** Reports clicks on the map, and shows a crosshair cursor while it is mounted. */
export function MapClickListener({ onClick }: { onClick: (position: Coordinate) => void }): null {
  const map = useMapEvent('click', ({ latlng }) => onClick(roundCoordinate(latlng)));
  useEffect(() => {
    const { classList } = map.getContainer();
    classList.add(...CURSOR_CLASS_NAMES);
    return () => classList.remove(...CURSOR_CLASS_NAMES);
  }, [map]);
  return null;
}
