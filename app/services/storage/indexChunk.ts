import * as z from 'zod';

import type {Place, PlaceEntry} from '../../domain/place/types';
import type {JsonFormat} from './jsonDocument';

/** `rank` is the place's index in its region's list, most notable first. */
export interface RankedPlace {
  rank: number;
  place: Place;
}

type IndexRow = Omit<PlaceEntry, 'thumbUrl'> & {rank: number};

/** One array per field, which is smaller and parses faster than one object per place. */
export type IndexChunk = {[Field in keyof IndexRow]: IndexRow[Field][]};

/** Cells are not checked one by one, because this runs before the first pins appear. */
export function createColumnSchema<Value>(): z.ZodType<Value[]> {
  return z.custom<Value[]>(Array.isArray);
}

export const INDEX_CHUNK_FORMAT: JsonFormat<IndexChunk> = {
  schema: z
    .object({
      rank: createColumnSchema<number>(),
      pageId: createColumnSchema<number>(),
      lang: createColumnSchema<string>(),
      lat: createColumnSchema<number>(),
      lon: createColumnSchema<number>(),
      title: createColumnSchema<string>(),
      description: createColumnSchema<string | null>(),
      wikidataId: createColumnSchema<string | null>(),
      englishTitle: createColumnSchema<string | null>(),
      category: createColumnSchema<PlaceEntry['category']>(),
      notability: createColumnSchema<number>(),
      photoKey: createColumnSchema<string | null>(),
    })
    .refine(chunk =>
      Object.values(chunk).every(({length}) => length === chunk.rank.length),
    ),
};

export function createIndexChunk(rows: readonly RankedPlace[]): IndexChunk {
  const getColumn = <Field extends keyof Place>(field: Field) =>
    rows.map(({place}) => place[field]);
  return {
    rank: rows.map(({rank}) => rank),
    pageId: getColumn('pageId'),
    lang: getColumn('lang'),
    lat: getColumn('lat'),
    lon: getColumn('lon'),
    title: getColumn('title'),
    description: getColumn('description'),
    wikidataId: getColumn('wikidataId'),
    englishTitle: getColumn('englishTitle'),
    category: getColumn('category'),
    notability: getColumn('notability'),
    photoKey: getColumn('photoKey'),
  };
}

/** Stores an entry for each row of `chunk` at its rank in `entriesByRank`. */
export function unpackChunk(
  chunk: IndexChunk,
  entriesByRank: PlaceEntry[],
): void {
  const {rank, lat, lon, wikidataId, notability, category, pageId} = chunk;
  const {lang, title, description, englishTitle, photoKey} = chunk;
  const {length} = rank;
  for (let row = 0; row < length; row++) {
    // Hermes stores the first fields inside the object, so those of the pin loops go first.
    entriesByRank[rank[row]] = {
      lat: lat[row],
      lon: lon[row],
      wikidataId: wikidataId[row],
      notability: notability[row],
      category: category[row],
      pageId: pageId[row],
      lang: lang[row],
      title: title[row],
      description: description[row],
      englishTitle: englishTitle[row],
      photoKey: photoKey[row],
    };
  }
}
