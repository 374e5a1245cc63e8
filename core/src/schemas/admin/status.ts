import * as z from 'zod';
import { hasUniqueValues, idSchema, instantSchema } from '../common';
import { delayMinSchema, delayTypeSchema, type SegmentStatus } from '../status';

// This many targets with the longest ids fit into a JSON body of 64 kB.
export const MAX_BULK_TARGET_COUNT = 200;

export interface AttributedStatus extends SegmentStatus {
  updatedBy: string | null;
}

/** The `updatedAt` that the editor saw, or null if the segment had no status. */
const expectedUpdatedAtSchema = instantSchema.nullable();

export const delayInputSchema = z.object({
  delayMin: delayMinSchema,
  delayType: delayTypeSchema.nullable().default(null),
});
export type DelayInput = z.infer<typeof delayInputSchema>;

/** Body of `PUT /admin/statuses/:segmentId`. */
export const statusInputSchema = delayInputSchema.extend({
  expectedUpdatedAt: expectedUpdatedAtSchema.optional(),
});
export type StatusInput = z.infer<typeof statusInputSchema>;

/** Body of `PATCH /admin/statuses`. */
export const bulkStatusInputSchema = z.object({
  action: z.enum(['confirm', 'clear']),
  targets: z
    .array(z.object({ segmentId: idSchema, expectedUpdatedAt: expectedUpdatedAtSchema }))
    .max(MAX_BULK_TARGET_COUNT, `must have at most ${MAX_BULK_TARGET_COUNT} entries`)
    .refine(
      (targets) => hasUniqueValues(targets.map(({ segmentId }) => segmentId)),
      'must not contain a segment id twice',
    ),
});
export type BulkStatusInput = z.infer<typeof bulkStatusInputSchema>;
export type BulkStatusAction = BulkStatusInput['action'];

export interface BulkStatusResult {
  updatedCount: number;
  /** Segments whose status no longer had `expectedUpdatedAt`. */
  conflictSegmentIds: string[];
  /** Segments that are unknown or inactive, or that had no status to confirm. */
  skippedSegmentIds: string[];
}
