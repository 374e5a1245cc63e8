import { findItemsByIds, indexById } from '@staulotse/core/collections';
import { useState } from 'react';
import type { MapLine, MapMarker } from '../services/trafficMap';

type MapChild = { id: string; line: MapLine } | { id: string; marker: MapMarker };

function listChildren(lines: MapLine[], markers: MapMarker[]): MapChild[] {
  return [
    ...lines.map((line) => ({ id: `line ${line.id}`, line })),
    // A marker's pin and zIndex are applied only when it mounts, so both are part of its id.
    ...markers.map((marker) => ({
      id: `marker ${marker.id} ${marker.zIndex} ${JSON.stringify(marker.pin)}`,
      marker,
    })),
  ];
}

/** Keeps the order of `previousChildren` and appends the new `children`. */
function appendNewChildren(previousChildren: MapChild[], children: MapChild[]): MapChild[] {
  const orderedIds = new Set([...previousChildren, ...children].map(({ id }) => id));
  return findItemsByIds([...orderedIds], indexById(children));
}

/**
 * Returns the map's children within two limits of react-native-maps on Android (`safeAddFeature`
 * in MapView.java). An insertion overwrites the list entry at its index, so children are only
 * appended. A change is lost while the map is paused or detached, so it waits until the map is
 * visible. Either fault leaves a shape on the map that can no longer be removed.
 */
export function useGoogleMapChildren(
  lines: MapLine[],
  markers: MapMarker[],
  isAttached: boolean,
): MapChild[] {
  const [mounted, setMounted] = useState(() => ({
    lines,
    markers,
    children: listChildren(lines, markers),
  }));
  if (isAttached && (mounted.lines !== lines || mounted.markers !== markers)) {
    const children = appendNewChildren(mounted.children, listChildren(lines, markers));
    setMounted({ lines, markers, children });
  }
  return mounted.children;
}
