import type { Coordinate } from '@staulotse/core/schemas/common';
import { latLngBounds } from 'leaflet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Polyline, useMap } from 'react-leaflet';
import { MapClickListener } from '../map/MapClickListener';
import { resolveMapColor } from '../map/mapColors';
import { MapMarker, Pin } from '../map/MapMarker';
import { useMapView } from '../map/useMapView';

const MIN_HANDLE_SPACING_PX = 22;

interface PathEditorProps {
  path: Coordinate[];
  onChange: (path: Coordinate[]) => void;
}

type PixelDistanceFunction = (firstIndex: number, secondIndex: number) => number;

/** Returns the indexes of the inner vertices whose handles do not overlap at the current zoom. */
function selectHandleIndexes(lastIndex: number, getDistancePx: PixelDistanceFunction): number[] {
  const indexes: number[] = [];
  for (let index = 1; index < lastIndex; index++) {
    const spacingPx = Math.min(
      getDistancePx(indexes.at(-1) ?? 0, index),
      getDistancePx(index, lastIndex),
    );
    if (spacingPx >= MIN_HANDLE_SPACING_PX) indexes.push(index);
  }
  return indexes;
}

/** A click on the map appends a vertex. Handles move, remove and insert vertices. */
export function PathEditor({ path, onChange }: PathEditorProps): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'segments.geometry' });
  const map = useMap();
  const { zoom, bounds } = useMapView();
  const lastIndex = path.length - 1;
  const pixels = path.map((coordinate) => map.project(coordinate, zoom));
  const getDistancePx: PixelDistanceFunction = (firstIndex, secondIndex) =>
    pixels[firstIndex].distanceTo(pixels[secondIndex]);

  const handleIndexes = selectHandleIndexes(lastIndex, getDistancePx).filter((index) =>
    bounds.contains(path[index]),
  );
  const midpoints = path.slice(1).flatMap((end, startIndex) => {
    const position = latLngBounds(path[startIndex], end).getCenter();
    const hasSpace = getDistancePx(startIndex, startIndex + 1) >= 2 * MIN_HANDLE_SPACING_PX;
    return hasSpace && bounds.contains(position) ? { position, index: startIndex + 1 } : [];
  });
  const endpoints = [
    { index: 0, letter: 'A', label: t('start') },
    { index: lastIndex, letter: 'B', label: t('end') },
  ].slice(0, path.length);

  return (
    <>
      <MapClickListener onClick={(position) => onChange([...path, position])} />
      <Polyline positions={path} color={resolveMapColor('accent')} weight={5} interactive={false} />
      {midpoints.map(({ position, index }) => (
        <MapMarker
          key={index}
          position={position}
          label={t('insertPoint')}
          onClick={() => onChange(path.toSpliced(index, 0, position))}
          onMove={(newPosition) => onChange(path.toSpliced(index, 0, newPosition))}
        >
          <div className="m-0.5 size-2.5 rounded-full bg-white/70" />
        </MapMarker>
      ))}
      {handleIndexes.map((index) => (
        <MapMarker
          key={index}
          position={path[index]}
          label={t('point')}
          onClick={() => onChange(path.toSpliced(index, 1))}
          onMove={(position) => onChange(path.with(index, position))}
        >
          <div className="size-3.5 rounded-full border-2 border-white bg-background" />
        </MapMarker>
      ))}
      {endpoints.map(({ index, letter, label }) => (
        <MapMarker
          key={letter}
          position={path[index]}
          label={label}
          zIndexOffset={1000}
          onMove={(position) => onChange(path.with(index, position))}
        >
          <Pin isSelected>{letter}</Pin>
        </MapMarker>
      ))}
    </>
  );
}
