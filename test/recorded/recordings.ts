import {readdirSync, readFileSync} from 'node:fs';
import {basename, join} from 'node:path';
import * as z from 'zod';

const geotagSchema = z.looseObject({
  lat: z.number().optional(),
  lon: z.number().optional(),
  primary: z.boolean().optional(),
  type: z.string().optional(),
  dim: z.string().optional(),
  globe: z.string().optional(),
});

const metadataFieldSchema = z.looseObject({value: z.string()}).optional();

/** MediaWiki encodes empty metadata as an empty array. */
const imageInfoSchema = z.looseObject({
  extmetadata: z
    .union([
      z.looseObject({
        Artist: metadataFieldSchema,
        LicenseShortName: metadataFieldSchema,
      }),
      z.tuple([]),
    ])
    .optional(),
});

const pageSchema = geotagSchema.extend({
  pageid: z.number().optional(),
  ns: z.number().optional(),
  title: z.string().optional(),
  dist: z.number().optional(),
  extract: z.string().optional(),
  length: z.number().optional(),
  pagelanguage: z.string().optional(),
  pageimage: z.string().optional(),
  original: z.looseObject({width: z.number(), height: z.number()}).optional(),
  imageinfo: z.array(imageInfoSchema).optional(),
  coordinates: z.array(geotagSchema).optional(),
  langlinks: z
    .array(z.looseObject({lang: z.string(), title: z.string()}))
    .optional(),
});

export const bodySchema = z.looseObject({
  query: z
    .looseObject({
      pages: z.array(pageSchema).optional(),
      geosearch: z.array(pageSchema).optional(),
      redirects: z
        .array(z.looseObject({from: z.string(), to: z.string()}))
        .optional(),
    })
    .optional(),
});

const recordingSchema = z.object({
  request: z.record(z.string(), z.string()),
  status: z.number(),
  body: bodySchema,
});

export type RecordedPage = z.infer<typeof pageSchema>;
export type ReplyBody = z.infer<typeof bodySchema>;
export type Recording = z.infer<typeof recordingSchema> & {name: string};

/** Reads the recordings in formatversion 2, the only one that the app uses. */
export function loadRecordings(directory: string): Recording[] {
  return readdirSync(directory)
    .filter(file => file.endsWith('.json') && !file.endsWith('-v1.json'))
    .map(file => ({
      name: basename(file, '.json'),
      ...recordingSchema.parse(
        JSON.parse(readFileSync(join(directory, file), 'utf8')),
      ),
    }));
}

export function getWikiLanguage({body}: Recording): string {
  return body.query?.pages?.[0].pagelanguage ?? 'en';
}
