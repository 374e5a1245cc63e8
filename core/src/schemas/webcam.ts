import * as z from 'zod';
import { coordinateSchema, hasUniqueValues, idSchema, instantSchema } from './common';

export const MAX_FAVOURITE_COUNT = 12;

export const webcamSourceSchema = z.enum(['motorway', 'regional']);
export type WebcamSource = z.infer<typeof webcamSourceSchema>;

export const webcamSchema = coordinateSchema.extend({
  id: idSchema,
  name: z.string(),
  /** Null when a newer server sends a source that this version does not know. */
  source: webcamSourceSchema.nullable().catch(null),
  /** Path on the server, including the `/api` prefix. */
  imageUrl: z.string().startsWith('/'),
  imageTakenAt: instantSchema.nullable(),
  active: z.boolean(),
});
export type Webcam = z.infer<typeof webcamSchema>;

/** Response of `GET /webcams/:id`. */
export const webcamDetailSchema = webcamSchema.extend({ isSourceAvailable: z.boolean() });
export type WebcamDetail = z.infer<typeof webcamDetailSchema>;

/** Body of `PUT /favourites`. */
export const favouritesInputSchema = z.object({
  webcamIds: z
    .array(idSchema, `must be an array of at most ${MAX_FAVOURITE_COUNT} webcam ids`)
    .max(MAX_FAVOURITE_COUNT)
    .refine(hasUniqueValues, 'must not contain a webcam id twice'),
});

export interface Favourite {
  userId: string;
  webcamId: string;
  addedAt: string;
  order: number;
}
