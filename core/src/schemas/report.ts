import * as z from 'zod';
import { coordinateSchema, createNumberSchema, idSchema, instantSchema } from './common';

const MAX_ACCURACY_M = 1_000_000;

export const reportCategorySchema = z.enum(['accident', 'congestion', 'weather', 'roadworks']);
export type ReportCategory = z.infer<typeof reportCategorySchema>;

export const reportStateSchema = z.enum(['queued', 'sent', 'received', 'reviewed', 'rejected']);

export const reportIdSchema = z.guid('must be a UUID').toLowerCase();

const reportFieldsSchema = z.object({
  id: reportIdSchema,
  createdAt: instantSchema,
  lat: coordinateSchema.shape.lat.nullable().default(null),
  lng: coordinateSchema.shape.lng.nullable().default(null),
  accuracyM: createNumberSchema(0, MAX_ACCURACY_M).nullable().default(null),
  headingDeg: createNumberSchema(0, 360).nullable().default(null),
});

/** A fix as a report carries it. An accuracy or heading that is out of range becomes null. */
export const reportLocationSchema = coordinateSchema.extend({
  accuracyM: reportFieldsSchema.shape.accuracyM.catch(null),
  headingDeg: reportFieldsSchema.shape.headingDeg.catch(null),
});
export type ReportLocation = z.infer<typeof reportLocationSchema>;

/** Body of `POST /reports`. `sentAt` is the time of the request on the clock of `createdAt`. */
export const reportInputSchema = reportFieldsSchema
  .extend({ sentAt: instantSchema.optional() })
  .refine(
    (report) => (report.lat === null) === (report.lng === null),
    'must have both lat and lng, or neither',
  );
export type ReportInput = z.infer<typeof reportInputSchema>;

export const jamReportSchema = reportFieldsSchema.extend({
  userId: z.string(),
  receivedAt: instantSchema,
  category: reportCategorySchema.nullable().catch(null),
  voiceKey: z.string().nullable(),
  voiceDurationS: z.int().nullable(),
  state: reportStateSchema.catch('received'),
});
export type JamReport = z.infer<typeof jamReportSchema>;

/** Body of `PATCH /reports/:id`. A field that is null or omitted stays unchanged. */
export const reportPatchSchema = z.object({
  category: reportCategorySchema.nullish(),
  voiceKey: idSchema.nullish(),
});
export type ReportPatch = z.infer<typeof reportPatchSchema>;

/** Response of `POST /reports/:id/voice`. */
export const voiceUploadSchema = z.object({ voiceKey: z.string(), voiceDurationS: z.int() });
export type VoiceUpload = z.infer<typeof voiceUploadSchema>;
