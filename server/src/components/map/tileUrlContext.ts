import { createContext } from 'react';

/** The server's `MAP_TILE_URL`. Without it, a map draws the segment network alone. */
export const TileUrlContext = createContext<string | undefined>(undefined);
