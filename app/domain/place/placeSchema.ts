import * as z from 'zod';

import {PLACE_CATEGORIES, type Place, type PlaceEntry} from './types';

const nullableString = z.string().nullable();

export const coordinateSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

export const boundingBoxSchema = z
  .tuple([
    coordinateSchema.shape.lon,
    coordinateSchema.shape.lat,
    coordinateSchema.shape.lon,
    coordinateSchema.shape.lat,
  ])
  .readonly();

// `lang` becomes part of a host name and `photoKey` of a file name.
export const languageCodeSchema = z.string().regex(/^[a-z]+(-[a-z]+)*$/);
const photoKeySchema = z.string().regex(/^[a-z0-9]+$/);

export const placeEntrySchema = z.object({
  ...coordinateSchema.shape,
  pageId: z.int().positive(),
  lang: languageCodeSchema,
  title: z.string().min(1),
  description: nullableString,
  wikidataId: nullableString,
  englishTitle: nullableString,
  category: z.enum(PLACE_CATEGORIES),
  notability: z.number(),
  photoKey: photoKeySchema.nullable(),
  thumbUrl: nullableString.optional(),
}) satisfies z.ZodType<PlaceEntry>;

export const placeSchema = placeEntrySchema.extend({
  summary: z.string(),
  thumbUrl: nullableString,
  thumbLocalPath: nullableString,
  imageUrl: nullableString,
  photoFileName: nullableString,
  photoCredit: z
    .object({
      author: nullableString,
      licenseName: nullableString,
      licenseUrl: nullableString,
      filePageUrl: nullableString,
    })
    .nullable(),
  regionId: nullableString,
  lastRevisionId: z.number(),
  fetchedAt: z.iso.datetime(),
}) satisfies z.ZodType<Place>;
