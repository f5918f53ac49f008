import * as z from 'zod';

import {RequestError} from '../api/RequestError';
import type {MapSource} from './types';

/** What the MapLibre style specification uses for a label without `text-font`. */
const DEFAULT_FONT_STACK = ['Open Sans Regular', 'Arial Unicode MS Regular'];
/** A layer that every style in the OpenMapTiles schema draws. */
const BASE_SOURCE_LAYER = 'water';

const sourceSchema = z.object({
  type: z.string().optional(),
  url: z.string().optional(),
  tiles: z.array(z.string()).optional(),
  maxzoom: z.number().optional(),
  attribution: z.string().optional(),
});

export const tileJsonSchema = sourceSchema
  .pick({maxzoom: true, attribution: true})
  .extend({tiles: z.array(z.string()).min(1)});

export const styleSchema = z.object({
  glyphs: z.string(),
  sources: z.record(z.string(), sourceSchema),
  layers: z.array(
    z.object({
      source: z.string().optional(),
      'source-layer': z.string().optional(),
      layout: z.object({'text-font': z.unknown().optional()}).optional(),
    }),
  ),
});

type Style = z.infer<typeof styleSchema>;

const fontNamesSchema = z.array(z.string()).min(1);
const fontStackSchema = z.union([
  z
    .tuple([z.literal('literal'), fontNamesSchema])
    .transform(([, fontNames]) => fontNames),
  fontNamesSchema,
]);

export function getVectorSource({
  sources,
  layers,
}: Style): z.infer<typeof sourceSchema> {
  const baseLayer = layers.find(
    layer => layer['source-layer'] === BASE_SOURCE_LAYER,
  );
  const source = [
    sources[baseLayer?.source ?? ''],
    ...Object.values(sources),
  ].find(candidate => candidate?.type === 'vector');
  if (!source) {
    throw new RequestError('invalidReply', 'The style has no vector source');
  }
  return source;
}

export function getFontStacks({layers}: Style): MapSource['fontStacks'] {
  const stacks = layers.flatMap(({layout}) => {
    const {data} = fontStackSchema.safeParse(layout?.['text-font']);
    return data ? [data] : [];
  });
  const uprightStacks = stacks.filter(([name]) => !/italic/i.test(name));
  const isBold = ([name]: string[]) => /bold|medium/i.test(name);
  const regular =
    uprightStacks.find(stack => !isBold(stack)) ??
    stacks[0] ??
    DEFAULT_FONT_STACK;
  return {regular, bold: uprightStacks.find(isBold) ?? regular};
}
