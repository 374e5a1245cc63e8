import type * as z from 'zod';
import { coordinateSchema, createTextSchema, idSchema, instantSchema } from './common';

export const speedCheckSchema = coordinateSchema.extend({
  id: idSchema,
  roadName: createTextSchema(80),
  validFrom: instantSchema,
  validTo: instantSchema,
});
export type SpeedCheck = z.infer<typeof speedCheckSchema>;
