import * as z from 'zod';
import { createTextSchema, idSchema } from '../common';

// Pairs of numbers. A number is up to five continuation characters and a final character.
const ENCODED_POLYLINE_PATTERN = /^(?:(?:[_-~]{0,5}[?-^]){2})+$/;

/** Body of `POST /admin/segments`. The number of points in `geometry` determines the kind. */
export const segmentInputSchema = z.object({
  name: createTextSchema(120),
  road: createTextSchema(40).nullable().default(null),
  direction: createTextSchema(60).nullable().default(null),
  geometry: z
    .string('must be an encoded polyline of at least one point')
    .regex(ENCODED_POLYLINE_PATTERN),
  oppositeSegmentId: idSchema.nullable().default(null),
  hazard: z.boolean('must be true or false').default(false),
  active: z.boolean('must be true or false').default(true),
});
export type SegmentInput = z.infer<typeof segmentInputSchema>;

/** The `error.details` of a refused import, from which the traffic desk builds its own message. */
export const importFailureSchema = z.object({
  reason: z.enum([
    'invalid_file',
    'invalid_name',
    'invalid_geometry',
    'swapped_coordinates',
    'projected_coordinates',
    'outside_austria',
    'duplicate_id',
    'invalid_opposite',
  ]),
  /** The feature's number and, if it is valid, its name: `2 "Voestbrücke"`. */
  feature: z.string().optional(),
});
export type ImportFailure = z.infer<typeof importFailureSchema>;
