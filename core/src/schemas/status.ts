import * as z from 'zod';
import { createIntegerSchema, idSchema, instantSchema } from './common';

const MAX_DELAY_MIN = 600;

export const delayMinSchema = createIntegerSchema(0, MAX_DELAY_MIN);

export const delayTypeSchema = z.enum(['congestion', 'accident', 'weather', 'roadworks', 'other']);
export type DelayType = z.infer<typeof delayTypeSchema>;

export const segmentStatusSchema = z.object({
  segmentId: idSchema,
  delayMin: delayMinSchema,
  // A delayType that a newer server adds must not hide the delay from an older app.
  delayType: delayTypeSchema.catch('other').nullable(),
  updatedAt: instantSchema,
});
export type SegmentStatus = z.infer<typeof segmentStatusSchema>;
