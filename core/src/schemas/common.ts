import * as z from 'zod';

const MAX_INSTANT_MS = Date.UTC(9999, 0, 1);
// PostgreSQL cannot store NUL or an unpaired surrogate.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;

/** Accepts 1 to `maxLength` characters after trimming and NFC normalization. */
export function createTextSchema(maxLength: number): z.ZodString {
  const lengthMessage = `must have 1 to ${maxLength} characters`;
  return z
    .string('must be a string')
    .trim()
    .normalize()
    .min(1, lengthMessage)
    .max(maxLength, lengthMessage)
    .refine(
      (text) => !UNSTORABLE_CHARACTER_PATTERN.test(text),
      'must not contain NUL or an unpaired surrogate',
    );
}

export function createNumberSchema(minimum: number, maximum: number): z.ZodNumber {
  return z.number(`must be a number between ${minimum} and ${maximum}`).min(minimum).max(maximum);
}

export function createIntegerSchema(minimum: number, maximum: number): z.ZodNumber {
  return z.int(`must be an integer between ${minimum} and ${maximum}`).min(minimum).max(maximum);
}

export function hasUniqueValues(values: readonly unknown[]): boolean {
  return new Set(values).size === values.length;
}

export const idSchema = createTextSchema(200);

/** Accepts any UTC offset and outputs UTC, so that instants compare as strings. */
export const instantSchema = z.iso
  .datetime({ offset: true, error: 'must be an ISO 8601 instant with a UTC offset', abort: true })
  .refine(
    (text) => Date.parse(text) >= 0 && Date.parse(text) < MAX_INSTANT_MS,
    'must be between the years 1970 and 9998',
  )
  .transform((text) => new Date(text).toISOString());

export const calendarDateSchema = z.iso
  .date('must be a date in the format YYYY-MM-DD')
  .refine((text) => text >= '1970', 'must not be before 1970');

export const timeOfDaySchema = z
  .string('must be a time in the format HH:MM')
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/);

/** ISO weekday: 1 is Monday, 7 is Sunday. */
export const weekdaySchema = createIntegerSchema(1, 7);

export const coordinateSchema = z.object({
  lat: createNumberSchema(-90, 90),
  lng: createNumberSchema(-180, 180),
});
export type Coordinate = z.infer<typeof coordinateSchema>;

export const errorResponseSchema = z.object({
  error: z.object({ code: z.string(), message: z.string(), details: z.unknown().optional() }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
