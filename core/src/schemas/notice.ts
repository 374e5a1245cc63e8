import * as z from 'zod';
import { createTextSchema, hasUniqueValues, idSchema, instantSchema } from './common';

const MAX_NOTICE_HEADLINE_LENGTH = 100;
const MAX_NOTICE_TEXT_LENGTH = 2000;
const MAX_NOTICE_SEGMENT_COUNT = 100;

export const trafficNoticeSchema = z.object({
  id: idSchema,
  headline: createTextSchema(MAX_NOTICE_HEADLINE_LENGTH),
  text: createTextSchema(MAX_NOTICE_TEXT_LENGTH),
  validFrom: instantSchema,
  validTo: instantSchema,
  segmentIds: z
    .array(idSchema, `must be an array of at most ${MAX_NOTICE_SEGMENT_COUNT} segment ids`)
    .max(MAX_NOTICE_SEGMENT_COUNT)
    .refine(hasUniqueValues, 'must not contain a segment id twice')
    .default([]),
});
export type TrafficNotice = z.infer<typeof trafficNoticeSchema>;
