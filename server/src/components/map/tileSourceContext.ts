import { createContext } from 'react';

export interface TileSource {
  /** The server's `MAP_TILE_URL`. Without it, a map draws the segment network alone. */
  urlTemplate?: string;
  /** The server's `MAP_TILE_ATTRIBUTION`, which is plain text. */
  attribution?: string;
}

export const TileSourceContext = createContext<TileSource>({});
