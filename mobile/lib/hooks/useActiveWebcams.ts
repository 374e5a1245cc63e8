import type { Webcam } from '@staulotse/core/schemas/webcam';
import { useMemo } from 'react';
import { useFeedRows } from './useFeed';

const NAME_COLLATOR = new Intl.Collator('de', { numeric: true });

/** Returns the active cameras by name, "A7" before "A25". */
export function useActiveWebcams(): Webcam[] {
  const webcams = useFeedRows('webcams');
  return useMemo(
    () =>
      webcams
        .filter((webcam) => webcam.active)
        .sort((left, right) => NAME_COLLATOR.compare(left.name, right.name)),
    [webcams],
  );
}
