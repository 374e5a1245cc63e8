import { getTrustedHeadingDeg, type LocationFix } from '@staulotse/core/locationFix';
import {
  jamReportSchema,
  reportCategorySchema,
  reportLocationSchema,
  reportStateSchema,
  type ReportLocation,
} from '@staulotse/core/schemas/report';
import * as z from 'zod';
import { countdownSchema } from './countdown';

const MAX_HISTORY_LENGTH = 5;

const reportDetailsSchema = z.object({
  category: reportCategorySchema.optional(),
  recording: z.object({ uri: z.string(), durationMs: z.number() }).optional(),
});
export type ReportDetails = z.infer<typeof reportDetailsSchema>;

const localReportSchema = jamReportSchema
  .pick({ id: true, createdAt: true, category: true, voiceDurationS: true })
  .extend({
    location: reportLocationSchema.nullable().catch(null),
    /** `failed` is a permanent refusal. A request in flight (`sent`) does not survive a restart. */
    state: z
      .enum([...reportStateSchema.options, 'failed'])
      .overwrite((state) => (state === 'sent' ? 'queued' : state)),
    detailsWindow: countdownSchema,
    /** The input of the details card. */
    detailsDraft: reportDetailsSchema.catch({}),
    hasVoiceFailed: z.boolean().catch(false),
  });

/** A report as the phone stores it. Its times are on the phone's clock. */
export type LocalReport = z.infer<typeof localReportSchema>;

export const reportQueueSchema = z.object({
  /** Oldest first. A corrupt report is dropped without affecting the others. */
  reports: z
    .array(localReportSchema.nullable().catch(null))
    .transform((reports) => reports.filter((report) => report !== null))
    .catch([]),
  /** Runs until the user may report again. */
  cooldown: countdownSchema,
  /** Runs until the `Retry-After` of the latest 429 response has passed. */
  retryAfter: countdownSchema,
});
export type ReportQueueState = z.infer<typeof reportQueueSchema>;

export function convertFixToLocation(fix: LocationFix | null): ReportLocation | null {
  return localReportSchema.shape.location.parse(
    fix && { ...fix, headingDeg: getTrustedHeadingDeg(fix) },
  );
}

export function createLocalReport(
  id: string,
  now: Date,
  location: ReportLocation | null,
): LocalReport {
  return {
    id,
    createdAt: now.toISOString(),
    location,
    state: 'queued',
    category: null,
    voiceDurationS: null,
    detailsWindow: null,
    detailsDraft: {},
    hasVoiceFailed: false,
  };
}

export function isPendingReport({ state }: LocalReport): boolean {
  return state === 'queued' || state === 'sent';
}

/** Keeps the latest reports and every pending one. */
export function trimReportHistory(reports: readonly LocalReport[]): LocalReport[] {
  const firstKeptIndex = reports.length - MAX_HISTORY_LENGTH;
  return reports.filter((report, index) => index >= firstKeptIndex || isPendingReport(report));
}
