import * as z from 'zod';
import { instantSchema, timeOfDaySchema, weekdaySchema } from './common';
import { routeInputSchema } from './route';

/** Body of `POST /typical-delay`. */
export const typicalDelayInputSchema = z.object({
  segmentIds: routeInputSchema.shape.segmentIds,
  departsAt: instantSchema,
});
export type TypicalDelayInput = z.infer<typeof typicalDelayInputSchema>;

export const typicalDelaySchema = z.object({
  /** Only the steps that have enough data. */
  steps: z.array(
    z.object({ weekday: weekdaySchema, time: timeOfDaySchema, medianDelayMin: z.int().min(0) }),
  ),
  /** The requested segments that have too little history and are part of no median. */
  missingSegmentCount: z.int().min(0),
});
export type TypicalDelay = z.infer<typeof typicalDelaySchema>;
