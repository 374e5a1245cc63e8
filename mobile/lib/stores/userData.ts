import { DEFAULT_SETTINGS, settingsSchema } from '@staulotse/core/schemas/profile';
import { localRouteSchema } from '@staulotse/core/schemas/route';
import { favouritesInputSchema } from '@staulotse/core/schemas/webcam';
import * as z from 'zod';

/** The data that the phone owns. `accountSync` copies it to the server. */
export const userDataSchema = z.object({
  hasCompletedOnboarding: z.boolean().catch(false),
  route: localRouteSchema.nullable().catch(null),
  settings: settingsSchema.catch(DEFAULT_SETTINGS),
  favouriteWebcamIds: favouritesInputSchema.shape.webcamIds.catch([]),
  pushEndpoint: z.string().nullable().catch(null),
});
export type UserData = z.infer<typeof userDataSchema>;
