import type { Coordinate } from '@staulotse/core/schemas/common';
import { divIcon, Util, type LatLng } from 'leaflet';
import { useMemo, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { Marker } from 'react-leaflet';

// About 1 m, and the precision of an encoded polyline.
const COORDINATE_DECIMAL_COUNT = 5;

export function roundCoordinate({ lat, lng }: LatLng): Coordinate {
  return {
    lat: Util.formatNum(lat, COORDINATE_DECIMAL_COUNT),
    lng: Util.formatNum(lng, COORDINATE_DECIMAL_COUNT),
  };
}

interface MapMarkerProps {
  position: Coordinate;
  label?: string;
  /** Markers with a higher value cover those with a lower one. */
  zIndexOffset?: number;
  onClick?: () => void;
  /** Makes the marker draggable. */
  onMove?: (position: Coordinate) => void;
  children: ReactNode;
}

/** A marker that shows `children`, centred on `position`. */
export function MapMarker({
  position,
  label,
  zIndexOffset = 0,
  onClick,
  onMove,
  children,
}: MapMarkerProps): ReactNode {
  const [container] = useState(() => document.createElement('div'));
  const [icon] = useState(() => divIcon({ html: container, className: '', iconSize: [0, 0] }));
  // A new `position` object would move the marker back while it is being dragged.
  const { lat, lng } = position;
  const stablePosition = useMemo(() => ({ lat, lng }), [lat, lng]);
  const isInteractive = Boolean(onClick ?? onMove);
  return (
    <>
      <Marker
        // Leaflet reads `interactive` only when it creates the marker.
        key={String(isInteractive)}
        position={stablePosition}
        icon={icon}
        zIndexOffset={zIndexOffset}
        keyboard={false}
        interactive={isInteractive}
        draggable={onMove !== undefined}
        eventHandlers={{
          click: () => onClick?.(),
          dragend: ({ target }) => onMove?.(roundCoordinate(target.getLatLng())),
        }}
      />
      {createPortal(
        <div title={label} className="absolute w-max -translate-1/2 p-1 pointer-coarse:p-2">
          {children}
        </div>,
        container,
      )}
    </>
  );
}

export function Pin({
  isSelected,
  children,
}: {
  isSelected: boolean;
  children: ReactNode;
}): ReactNode {
  const colorClassName = isSelected ? 'bg-accent text-background' : 'bg-raised text-primary';
  return (
    <span
      className={`grid h-8 min-w-8 place-items-center rounded-full border-2 border-white px-1 text-xs font-bold shadow-lg ${colorClassName}`}
    >
      {children}
    </span>
  );
}
