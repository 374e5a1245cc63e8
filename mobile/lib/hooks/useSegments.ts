import { indexById } from '@staulotse/core/collections';
import type { Segment } from '@staulotse/core/schemas/segment';
import { useMemo } from 'react';
import { useFeedRows } from './useFeed';

/** Includes inactive segments, which a stored route may still use. */
export function useSegmentsById(): ReadonlyMap<string, Segment> {
  const segments = useFeedRows('segments');
  return useMemo(() => indexById(segments), [segments]);
}

export function useActiveSegments(): Segment[] {
  const segments = useFeedRows('segments');
  return useMemo(() => segments.filter((segment) => segment.active), [segments]);
}
