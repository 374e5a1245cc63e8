import type * as z from 'zod';
import {
  coordinateSchema,
  createIntegerSchema,
  createNumberSchema,
  createTextSchema,
  idSchema,
} from './common';

export const hazardSpotSchema = coordinateSchema.extend({
  id: idSchema,
  description: createTextSchema(120),
  radiusM: createIntegerSchema(0, 5000),
  /** Direction of travel that the hazard applies to; null for all directions. */
  bearingDeg: createNumberSchema(0, 360).nullable().default(null),
});
export type HazardSpot = z.infer<typeof hazardSpotSchema>;
