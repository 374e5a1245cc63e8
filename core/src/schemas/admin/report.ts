import * as z from 'zod';
import { idSchema } from '../common';
import { reportIdSchema } from '../report';
import { statusInputSchema } from './status';

export const MAX_LISTED_REPORT_COUNT = 1000;

const finalStateSchema = z.enum(['reviewed', 'rejected']);
export type FinalReportState = z.infer<typeof finalStateSchema>;

export const storedReportStateSchema = z.enum(['received', ...finalStateSchema.options]);
export type StoredReportState = z.infer<typeof storedReportStateSchema>;

const reportIdsSchema = z
  .array(reportIdSchema, `must be an array of at most ${MAX_LISTED_REPORT_COUNT} ids`)
  .max(MAX_LISTED_REPORT_COUNT);

/** Query of `GET /admin/reports`. */
export const reportQuerySchema = z.object({ state: storedReportStateSchema.optional() });

/** Body of `PATCH /admin/reports/:id`. */
export const reportStateInputSchema = z.object({ state: finalStateSchema });

/** Body of `PATCH /admin/reports`. */
export const groupStateInputSchema = reportStateInputSchema.extend({ reportIds: reportIdsSchema });
export type GroupStateInput = z.infer<typeof groupStateInputSchema>;

/** Body of `POST /admin/reports/publish`. */
export const publicationInputSchema = statusInputSchema.extend({
  segmentId: idSchema,
  reportIds: reportIdsSchema,
});
export type PublicationInput = z.infer<typeof publicationInputSchema>;

export interface ReportUpdateResult {
  updatedCount: number;
}
