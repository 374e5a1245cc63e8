import * as z from 'zod';
import { calendarDateSchema } from './common';

export const LEAD_MINUTES_RANGE = { minimum: 5, maximum: 120, step: 5 } as const;
export const HAZARD_DISTANCES_M = [300, 500, 1000] as const;

const { minimum, maximum, step } = LEAD_MINUTES_RANGE;

export const settingsSchema = z.object({
  leadMinutes: z
    .int(`must be a multiple of ${step} between ${minimum} and ${maximum}`)
    .min(minimum)
    .max(maximum)
    .multipleOf(step),
  notifyDelays: z.boolean(),
  notifySpeedChecks: z.boolean(),
  driveSound: z.boolean(),
  hazardDistanceM: z.literal(HAZARD_DISTANCES_M, `must be one of ${HAZARD_DISTANCES_M.join(', ')}`),
  /** Last Vienna date without warnings. */
  warningsPausedUntil: calendarDateSchema.nullable(),
  skipPublicHolidays: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  leadMinutes: 30,
  notifyDelays: true,
  notifySpeedChecks: true,
  driveSound: true,
  hazardDistanceM: 500,
  warningsPausedUntil: null,
  skipPublicHolidays: false,
};

export const localeSchema = z.enum(['de', 'en']);
export type Locale = z.infer<typeof localeSchema>;

const pushEndpointSchema = z
  .string('must be "ios:TOKEN", "android:TOKEN" or null')
  .regex(/^(ios|android):[!-~]{1,1000}$/);

/** Body of `PATCH /me`. */
export const profilePatchSchema = settingsSchema
  .extend({ locale: localeSchema, pushEndpoint: pushEndpointSchema.nullable() })
  .partial();
export type ProfilePatch = z.infer<typeof profilePatchSchema>;

export interface UserProfile extends Required<ProfilePatch> {
  id: string;
  createdAt: string;
}

/** Response of `POST /auth/anonymous`. */
export const credentialsSchema = z.object({ userId: z.string(), token: z.string().min(1) });
export type Credentials = z.infer<typeof credentialsSchema>;
