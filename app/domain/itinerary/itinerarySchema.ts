import * as z from 'zod';

import {
  coordinateSchema,
  languageCodeSchema,
  placeEntrySchema,
} from '../place/placeSchema';
import {
  AVAILABLE_MINUTES_RANGE,
  DWELL_MINUTES_RANGE,
  MAX_NAME_LENGTH,
  MAX_STOP_COUNT,
  MIN_STOP_COUNT,
} from './limits';
import type {Itinerary, RouteDocument} from './types';

const localDateTimeSchema = z.iso.datetime({offset: true});

const availableMinutesSchema = z
  .int()
  .min(AVAILABLE_MINUTES_RANGE.min)
  .max(AVAILABLE_MINUTES_RANGE.max);

const routeStopSchema = z.object({
  place: placeEntrySchema,
  dwellMin: z.int().min(DWELL_MINUTES_RANGE.min).max(DWELL_MINUTES_RANGE.max),
});

const itineraryNameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);

export const itinerarySchema = z.object({
  id: z.uuid(),
  name: itineraryNameSchema,
  startLat: coordinateSchema.shape.lat,
  startLon: coordinateSchema.shape.lon,
  startPlace: placeEntrySchema.nullable(),
  startTime: localDateTimeSchema,
  availableMinutes: availableMinutesSchema,
  returnsToStart: z.boolean(),
  stops: z
    .array(
      routeStopSchema.extend({
        pageId: placeEntrySchema.shape.pageId,
        lang: languageCodeSchema,
        order: z.int().nonnegative(),
        arriveAt: localDateTimeSchema,
      }),
    )
    .min(MIN_STOP_COUNT)
    .max(MAX_STOP_COUNT),
  totalMinutes: z.number().nonnegative(),
  distanceM: z.number().nonnegative(),
  overTime: z.boolean(),
  updatedAt: z.iso.datetime(),
}) satisfies z.ZodType<Itinerary>;

const routeDraftSchema = z.object({
  itineraryId: z.uuid().nullable(),
  start: z.discriminatedUnion('kind', [
    z.object({kind: z.literal('currentLocation')}),
    z.object({kind: z.literal('point'), coordinate: coordinateSchema}),
    z.object({kind: z.literal('place'), place: placeEntrySchema}),
  ]),
  startTime: z.iso.time({precision: -1}).nullable(),
  availableMinutes: availableMinutesSchema,
  returnsToStart: z.boolean(),
  stops: z.array(routeStopSchema).max(MAX_STOP_COUNT),
});

const walkSchema = z.object({
  start: coordinateSchema,
  returnsToStart: z.boolean(),
  hasReturned: z.boolean(),
  stops: z.array(
    routeStopSchema.extend({
      arriveAtMs: z.number(),
      status: z.enum(['pending', 'visited', 'skipped']),
    }),
  ),
  endAtMs: z.number(),
});

export const routeDocumentSchema = z.object({
  draft: routeDraftSchema,
  walk: walkSchema.nullable(),
}) satisfies z.ZodType<RouteDocument>;
