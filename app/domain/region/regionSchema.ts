import * as z from 'zod';

import {boundingBoxSchema, languageCodeSchema} from '../place/placeSchema';
import {
  FAILURE_CAUSES,
  JOB_KINDS,
  JOB_PHASES,
  REGION_STATES,
  TRANSLATE_STATES,
  type Region,
} from './types';

/** Region and job ids become directory names. */
export const storageIdSchema = z.string().regex(/^[a-z0-9-]+$/);

const countSchema = z.number().nonnegative();

const jobSchema = z.object({
  id: storageIdSchema,
  kind: z.enum(JOB_KINDS),
  lang: languageCodeSchema,
  queuedAt: z.iso.datetime(),
  allowsCellular: z.boolean(),
  skipsPhotos: z.boolean(),
  estimatedBytes: countSchema,
  phase: z.enum(JOB_PHASES),
  completedCount: countSchema,
  totalCount: countSchema.nullable(),
  timeLeftMs: countSchema.nullable(),
});

const failureSchema = z.union([
  z.object({cause: z.enum(FAILURE_CAUSES).exclude(['notEnoughSpace'])}),
  z.object({cause: z.literal('notEnoughSpace'), neededBytes: countSchema}),
]);

export const regionSchema = z
  .object({
    id: storageIdSchema,
    name: z.string().min(1),
    bbox: boundingBoxSchema,
    lang: languageCodeSchema,
    state: z.enum(REGION_STATES),
    progress: z.number().min(0).max(1),
    placeCount: countSchema,
    sizeBytes: countSchema,
    tilePackId: z.string().nullable(),
    tileTemplate: z.string().nullable(),
    isMapComplete: z.boolean(),
    isUsableOffline: z.boolean(),
    isIncomplete: z.boolean(),
    missingPhotoCount: countSchema,
    job: jobSchema.nullable(),
    failure: failureSchema.nullable(),
    translateLang: z.string().nullable(),
    translateState: z.enum(TRANSLATE_STATES),
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
  })
  .transform((region): Region => ({...region, waitingFor: null}));
