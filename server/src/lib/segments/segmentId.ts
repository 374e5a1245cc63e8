import type { Segment } from '@staulotse/core/schemas/segment';

const MAX_ID_LENGTH = 200;
const GERMAN_TRANSLITERATIONS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ß: 'ss' };

type IdFields = Pick<Segment, 'kind' | 'name'> & Partial<Pick<Segment, 'road' | 'direction'>>;

/** Derives a stable id such as "section-a7-hafenstrasse-voest-knoten-linz". */
export function deriveSegmentId({ kind, road, name, direction }: IdFields): string {
  const words = [kind, road, name, direction]
    .join(' ')
    .toLowerCase()
    .replace(/[äöüß]/g, (letter) => GERMAN_TRANSLITERATIONS[letter])
    .split(/[^a-z0-9]+/)
    .filter(Boolean);
  return words.join('-').slice(0, MAX_ID_LENGTH);
}
