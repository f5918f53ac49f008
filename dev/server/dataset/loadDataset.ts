import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {basename, join, resolve} from 'node:path';
import * as z from 'zod';
import {measureExtent} from '../geometry';
import {createFilePhoto} from './photos';
import type {Article, Dataset, Photo} from './types';

const PLACES_FILE_PATTERN = /^places\.[a-z-]+\.json$/;

const placesSchema = z.array(
  z.object({
    pageId: z.int().positive(),
    lang: z.string(),
    title: z.string().min(1),
    lat: z.number().min(-90).max(90),
    lon: z.number().min(-180).max(180),
    extract: z.string().optional(),
    description: z.string().optional(),
    wikidataId: z.string().optional(),
    enTitle: z.string().optional(),
    photoFile: z.string().optional(),
    type: z.string().optional(),
    length: z.number().optional(),
    langlinkscount: z.number().optional(),
  }),
);

const creditsSchema = z.array(
  z.object({
    photoFile: z.string(),
    author: z.string().nullish(),
    license: z.string().optional(),
    source: z.string().optional(),
  }),
);

function readJsonFile<Value>(path: string, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(readFileSync(path, 'utf8')));
  } catch (error) {
    const reason =
      error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`Invalid dataset file ${path}: ${reason.slice(0, 500)}`);
  }
}

function loadPhotos(
  directory: string,
  places: readonly Article[],
): Map<string, Photo> {
  const creditsPath = join(directory, 'photo-credits.json');
  const credits = existsSync(creditsPath)
    ? readJsonFile(creditsPath, creditsSchema)
    : [];
  const creditByFile = new Map(credits.map(item => [item.photoFile, item]));
  const photoFiles = new Set(places.flatMap(place => place.photoFile ?? []));
  return new Map(
    Array.from(photoFiles, file => [
      file,
      createFilePhoto(join(directory, file), creditByFile.get(file) ?? {}),
    ]),
  );
}

/**
 * Reads `places.<lang>.json` and the optional `photos/`, `photo-credits.json`,
 * `tiles/{z}/{x}/{y}.pbf` and `../glyphs/` of `datasetDirectory`.
 */
export function loadDataset(datasetDirectory: string): Dataset {
  const directory = resolve(datasetDirectory);
  const fileNames = existsSync(directory) ? readdirSync(directory) : [];
  const placesFiles = fileNames.filter(name => PLACES_FILE_PATTERN.test(name));
  if (placesFiles.length === 0) {
    throw new Error(
      `datasetDirectory ${directory} contains no places.<lang>.json file`,
    );
  }
  const places = placesFiles.flatMap(name =>
    readJsonFile(join(directory, name), placesSchema),
  );
  const glyphDirectory = join(directory, '..', 'glyphs');
  return {
    name: basename(directory),
    isSample: false,
    ...measureExtent(places),
    places,
    photos: loadPhotos(directory, places),
    glyphDirectory: existsSync(glyphDirectory) ? glyphDirectory : undefined,
    readTile: tile => {
      const path = join(directory, `tiles/${tile.z}/${tile.x}/${tile.y}.pbf`);
      return existsSync(path) ? readFileSync(path) : undefined;
    },
  };
}
