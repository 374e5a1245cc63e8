import * as z from 'zod';
import {
  coordinateSchema,
  createTextSchema,
  hasUniqueValues,
  idSchema,
  timeOfDaySchema,
  weekdaySchema,
} from './common';

export const MAX_ROUTE_NAME_LENGTH = 40;
export const MAX_ROUTE_SEGMENT_COUNT = 100;
export const MAX_DEPARTURE_TIME_COUNT = 7;

const tripSchema = z.enum(['outbound', 'return']);
export type Trip = z.infer<typeof tripSchema>;

const departureSlotSchema = z.object({
  id: idSchema,
  weekday: weekdaySchema,
  time: timeOfDaySchema,
  active: z.boolean(),
  trip: tripSchema.default('outbound'),
});
export type DepartureSlot = z.infer<typeof departureSlotSchema>;

/** Body of `PUT /route`. The Route Editor validates its draft with the same schema. */
export const routeInputSchema = z.object({
  name: createTextSchema(MAX_ROUTE_NAME_LENGTH),
  start: coordinateSchema,
  end: coordinateSchema,
  segmentIds: z
    .array(idSchema, `must be an array of 1 to ${MAX_ROUTE_SEGMENT_COUNT} segment ids`)
    .min(1)
    .max(MAX_ROUTE_SEGMENT_COUNT)
    .refine(hasUniqueValues, 'must not contain a segment id twice'),
  slots: z
    .array(departureSlotSchema.partial({ id: true }))
    .refine(
      (slots) => new Set(slots.map((slot) => slot.time)).size <= MAX_DEPARTURE_TIME_COUNT,
      `must have at most ${MAX_DEPARTURE_TIME_COUNT} distinct times`,
    )
    .refine(
      (slots) => hasUniqueValues(slots.map((slot) => `${slot.weekday} ${slot.time}`)),
      'must not contain the same weekday and time twice',
    )
    .refine(
      (slots) => hasUniqueValues(slots.flatMap((slot) => slot.id ?? [])),
      'must not contain a slot id twice',
    ),
});
export type RouteInput = z.infer<typeof routeInputSchema>;

/** A route as the phone stores it: every slot has its id. */
export const localRouteSchema = routeInputSchema.extend({ slots: z.array(departureSlotSchema) });
export type LocalRoute = z.infer<typeof localRouteSchema>;

export interface Route extends LocalRoute {
  id: string;
  userId: string;
  polyline: string;
  slots: (DepartureSlot & { routeId: string })[];
  updatedAt: string;
}
