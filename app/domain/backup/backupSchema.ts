import * as z from 'zod';

import {itinerarySchema} from '../itinerary/itinerarySchema';
import {MAX_STOP_COUNT, MIN_STOP_COUNT} from '../itinerary/limits';
import {LANGUAGES} from '../language';
import {
  boundingBoxSchema,
  placeEntrySchema,
  placeSchema,
} from '../place/placeSchema';
import {settingsSchema} from '../settings/settings';

export const BACKUP_FORMAT = 'wayside-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_BYTES = 20_000_000;
const MAX_REGION_COUNT = 1000;

// `lang` becomes part of a host name and of a file name.
const lang = z.enum(LANGUAGES.map(language => language.code));

// Converted to UTC, because marks are sorted by comparing these strings.
const timestamp = z.iso
  .datetime({offset: true})
  .transform(text => new Date(text).toISOString())
  .pipe(z.iso.datetime());

/** A place whose summary was never loaded is exported as an entry. */
const backupPlaceSchema = z.union([
  placeSchema.extend({lang}),
  placeEntrySchema.extend({lang, summary: z.never().optional()}),
]);

const backupStopSchema = itinerarySchema.shape.stops.element.extend({
  place: backupPlaceSchema,
});

const backupRegionSchema = z.object({
  name: z.string().trim().min(1),
  bbox: boundingBoxSchema,
  lang,
  sizeBytes: z.number().nonnegative(),
});

export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.unknown().optional(),
});

export const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  createdAt: timestamp,
  settings: settingsSchema
    .omit({analyticsEnabled: true, onboardingDone: true})
    .extend({lang}),
  regions: z.array(backupRegionSchema).max(MAX_REGION_COUNT),
  favourites: z.array(
    z.object({createdAt: timestamp, place: backupPlaceSchema}),
  ),
  visits: z.array(z.object({visitedAt: timestamp, place: backupPlaceSchema})),
  itineraries: z.array(
    itinerarySchema.extend({
      updatedAt: timestamp,
      startPlace: backupPlaceSchema.nullable(),
      stops: z.array(backupStopSchema).min(MIN_STOP_COUNT).max(MAX_STOP_COUNT),
    }),
  ),
});

type BackupFile = z.infer<typeof backupSchema>;

export type BackupSettings = BackupFile['settings'];
export type BackupRegion = BackupFile['regions'][number];
