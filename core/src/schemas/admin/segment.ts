import * as z from 'zod';
import { createTextSchema, idSchema } from '../common';

// Pairs of numbers. A number is up to five continuation characters and a final character.
const ENCODED_POLYLINE_PATTERN = /^(?:(?:[_-~]{0,5}[?-^]){2})+$/;

/** Pasted text can hold line breaks, tabs and no-break spaces; each run becomes one space. */
function createLabelSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).overwrite((text) => text.replace(/\s+/g, ' '));
}

/** Body of `POST /admin/segments`. The number of points in `geometry` determines the kind. */
export const segmentInputSchema = z.object({
  name: createLabelSchema(120),
  road: createLabelSchema(40).nullable().default(null),
  direction: createLabelSchema(60).nullable().default(null),
  geometry: z
    .string('must be an encoded polyline of at least one point')
    .regex(ENCODED_POLYLINE_PATTERN),
  oppositeSegmentId: idSchema.nullable().default(null),
  hazard: z.boolean('must be true or false').default(false),
  active: z.boolean('must be true or false').default(true),
});
export type SegmentInput = z.infer<typeof segmentInputSchema>;

/** The `error.details` of a refused import or line, from which the desk builds its own message. */
export const importFailureSchema = z.object({
  reason: z.enum([
    'invalid_file',
    'invalid_id',
    'invalid_kind',
    'invalid_name',
    'invalid_road',
    'invalid_direction',
    'invalid_boolean',
    'invalid_geometry',
    'swapped_coordinates',
    'projected_coordinates',
    'outside_austria',
    'duplicate_id',
    'reused_id',
    'invalid_opposite',
  ]),
  /** The feature's number and, if it is valid, its name: `2 "Voestbrücke"`. */
  feature: z.string().optional(),
});
export type ImportFailure = z.infer<typeof importFailureSchema>;
