import * as z from 'zod';
import { idSchema } from './common';

export const segmentKindSchema = z.enum(['section', 'hotspot']);
export type SegmentKind = z.infer<typeof segmentKindSchema>;

export const segmentSchema = z.object({
  id: idSchema,
  kind: segmentKindSchema.catch('section'),
  name: z.string(),
  /** Encoded polyline of precision 5. A hotspot has one point. */
  geometry: z.string().min(1),
  hazard: z.boolean(),
  road: z.string().nullable(),
  direction: z.string().nullable(),
  oppositeSegmentId: idSchema.nullable(),
  active: z.boolean(),
});
export type Segment = z.infer<typeof segmentSchema>;
