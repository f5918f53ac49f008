import * as z from 'zod';

import {placeSchema} from '../../../domain/place/placeSchema';
import type {Place} from '../../../domain/place/types';
import {MAX_PAGES_PER_REQUEST} from '../../api/wikipedia/types';
import {fetchInBatches} from './fetchInBatches';
import type {JobContext} from './JobContext';

interface PhotoFile {
  lang: string;
  photoFileName: string | null;
}

const keyedDetailsSchema = z.tuple([
  z.string(),
  placeSchema.pick({photoCredit: true, imageUrl: true}),
]);

function getFileKey({lang, photoFileName}: PhotoFile): string {
  return `${lang}:${photoFileName}`;
}

/** Returns `places` with their photo credits, requesting a shared file once. */
export async function addPhotoDetails(
  context: JobContext,
  places: readonly Place[],
): Promise<Place[]> {
  const {wikipedia, requestOptions} = context;
  const placesByFileKey = new Map(
    places
      .filter(place => place.photoFileName !== null)
      .map(place => [getFileKey(place), place]),
  );
  const detailsByFileKey = new Map(
    await fetchInBatches(context, {
      phase: 'credits',
      items: [...placesByFileKey.values()],
      getKey: getFileKey,
      batchSize: MAX_PAGES_PER_REQUEST,
      resultSchema: keyedDetailsSchema,
      async fetchBatch(batch, lang) {
        const detailsByName = await wikipedia.fetchPhotoDetails(
          batch.flatMap(place => place.photoFileName ?? []),
          lang,
          requestOptions,
        );
        return [...detailsByName].map(
          ([photoFileName, details]): z.infer<typeof keyedDetailsSchema> => [
            getFileKey({lang, photoFileName}),
            details,
          ],
        );
      },
    }),
  );
  return places.map(place => ({
    ...place,
    ...detailsByFileKey.get(getFileKey(place)),
  }));
}
