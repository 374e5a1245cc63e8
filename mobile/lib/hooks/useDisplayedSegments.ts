import { useMemo } from 'react';
import { calculateDisplayPath, type DisplayedSegment } from '../map/sectionPaths';
import { useActiveSegments } from './useSegments';

/** Returns each active segment with its path to draw, recalculated once per integer zoom level. */
export function useDisplayedSegments(zoom: number): DisplayedSegment[] {
  const segments = useActiveSegments();
  const zoomLevel = Math.round(zoom);
  return useMemo(
    () => segments.map((segment) => ({ segment, path: calculateDisplayPath(segment, zoomLevel) })),
    [segments, zoomLevel],
  );
}
