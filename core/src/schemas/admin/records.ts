import type * as z from 'zod';
import { hazardSpotSchema } from '../hazard';
import { trafficNoticeSchema } from '../notice';
import { speedCheckSchema } from '../speedCheck';

// An editor can extend or reuse a record for this long after its validity has ended.
export const EXPIRED_RECORD_LISTING_DAYS = 7;

export interface ValidityPeriod {
  validFrom: string;
  validTo: string;
}

function hasPositiveDuration({ validFrom, validTo }: ValidityPeriod): boolean {
  return validTo > validFrom;
}

const DURATION_ERROR = { path: ['validTo'], error: 'must be after validFrom' };

export const hazardSpotInputSchema = hazardSpotSchema.omit({ id: true });
export type HazardSpotInput = z.infer<typeof hazardSpotInputSchema>;

export const speedCheckInputSchema = speedCheckSchema
  .omit({ id: true })
  .refine(hasPositiveDuration, DURATION_ERROR);
export type SpeedCheckInput = z.infer<typeof speedCheckInputSchema>;

export const trafficNoticeInputSchema = trafficNoticeSchema
  .omit({ id: true })
  .refine(hasPositiveDuration, DURATION_ERROR);
export type TrafficNoticeInput = z.infer<typeof trafficNoticeInputSchema>;
