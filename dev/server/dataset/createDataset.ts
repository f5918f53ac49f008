import {measureExtent} from '../geometry';
import {generatePhoto} from './photos';
import type {Article, Dataset, Photo, PhotoCredit, TileReader} from './types';

export interface PlaceInput extends Omit<Article, 'pageId' | 'lang'> {
  /** Default: the 1-based index in `places`. */
  pageId?: number;
  /** Default: `en`. */
  lang?: string;
  /** Generates a photo, with a default credit or with the given one. */
  photo?: boolean | PhotoCredit;
}

interface DatasetInput {
  places: readonly PlaceInput[];
  /** The photos that `photoFile` fields refer to. */
  photos?: Record<string, Photo>;
  readTile?: TileReader;
}

/** Completes `input`, and adds its generated photo, if any, to `photos`. */
export function createArticle(
  {photo, ...fields}: PlaceInput,
  defaultPageId: number,
  photos: Map<string, Photo>,
): Article {
  const article = {
    ...fields,
    pageId: fields.pageId ?? defaultPageId,
    lang: fields.lang ?? 'en',
  };
  if (!photo) {
    return article;
  }
  const photoFile = `Photo_${article.lang}_${article.pageId}.jpg`;
  const credit = photo === true ? undefined : photo;
  photos.set(photoFile, generatePhoto(photoFile, credit));
  return {...article, photoFile};
}

/** Builds an in-memory dataset. */
export function createDataset(input: DatasetInput): Dataset {
  const photos = new Map(Object.entries(input.photos ?? {}));
  const places = input.places.map((place, index) =>
    createArticle(place, index + 1, photos),
  );
  return {
    name: 'In-memory dataset',
    isSample: false,
    ...measureExtent(places),
    places,
    photos,
    readTile: input.readTile,
  };
}
