import * as z from 'zod';

const messagesSchema = z.array(z.object({code: z.string()})).optional();

/** What every reply has in common, with `errorformat=plaintext`. */
export const envelopeSchema = z.object({
  errors: messagesSchema,
  warnings: messagesSchema,
  batchcomplete: z.boolean().optional(),
  continue: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});

export const geosearchReplySchema = z.object({
  query: z.object({
    geosearch: z.array(
      z.object({pageid: z.number(), lat: z.number(), lon: z.number()}),
    ),
  }),
});

const pageSchema = z.object({
  pageid: z.number().optional(),
  title: z.string().optional(),
  missing: z.boolean().optional(),
  redirect: z.boolean().optional(),
  /** The rank in a search. */
  index: z.number().optional(),
  extract: z.string().optional(),
  description: z.string().optional(),
  thumbnail: z.object({source: z.string()}).optional(),
  pageimage: z.string().optional(),
  coordinates: z
    .array(
      z.object({
        lat: z.number(),
        lon: z.number(),
        globe: z.string().optional(),
        type: z.string().nullish(),
      }),
    )
    .optional(),
  pageprops: z.object({wikibase_item: z.string().optional()}).optional(),
  langlinks: z.array(z.object({title: z.string()})).optional(),
  langlinkscount: z.number().optional(),
  length: z.number().optional(),
  lastrevid: z.number().optional(),
  varianttitles: z.record(z.string(), z.string()).optional(),
});

const titleMappingsSchema = z
  .array(z.object({from: z.string(), to: z.string()}))
  .default([]);

const pageQuerySchema = z.object({
  pages: z.array(pageSchema),
  normalized: titleMappingsSchema,
  converted: titleMappingsSchema,
  redirects: titleMappingsSchema,
});

export const pagesReplySchema = z.object({query: pageQuerySchema});

/** A generator that finds nothing gives no `query`. */
export const generatorReplySchema = z.object({
  query: pageQuerySchema.prefault({pages: []}),
});

const metadataFieldSchema = z.object({value: z.coerce.string()}).optional();

const imageInfoSchema = z.object({
  thumburl: z.string().optional(),
  descriptionurl: z.string().optional(),
  // MediaWiki encodes empty metadata as an array.
  extmetadata: z
    .preprocess(
      metadata => (Array.isArray(metadata) ? undefined : metadata),
      z
        .object({
          Artist: metadataFieldSchema,
          Attribution: metadataFieldSchema,
          LicenseShortName: metadataFieldSchema,
          LicenseUrl: metadataFieldSchema,
        })
        .optional(),
    )
    .optional(),
});

export const imageInfoReplySchema = z.object({
  query: z.object({
    pages: z.array(
      z.object({
        title: z.string(),
        imageinfo: z.array(imageInfoSchema).optional(),
      }),
    ),
    normalized: titleMappingsSchema,
  }),
});

export type Envelope = z.infer<typeof envelopeSchema>;
export type Page = z.infer<typeof pageSchema>;
export type ImageInfo = z.infer<typeof imageInfoSchema>;
