import type { Tone } from '../ui/tones';

export type MapColor = Tone | 'map-line' | 'control' | 'white';

const resolvedColors = new Map<MapColor, string>();

/** Reads a colour of globals.css, because a canvas does not resolve CSS variables. */
export function resolveMapColor(name: MapColor): string {
  const color =
    resolvedColors.get(name) ??
    getComputedStyle(document.documentElement).getPropertyValue(`--color-${name}`);
  resolvedColors.set(name, color);
  return color;
}
