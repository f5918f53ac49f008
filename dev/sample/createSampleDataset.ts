import {createSvgPhoto} from '../server/dataset/photos';
import type {Article, Dataset, Photo} from '../server/dataset/types';
import {
  drawIllustration,
  ILLUSTRATION_SIZE,
  type Illustration,
} from './art/drawIllustration';
import {CASTRO_PLACES} from './places/castro';
import {EUROPEAN_LANDMARKS} from './places/europe';
import {GOLDEN_GATE_PARK_PLACES} from './places/goldenGatePark';
import {HAIGHT_PLACES} from './places/haight';
import {TWIN_PEAKS_PLACES} from './places/twinPeaks';
import {WESTERN_ADDITION_PLACES} from './places/westernAddition';
import {WORLD_LANDMARKS} from './places/world';
import {readStreetTile, STREET_BOUNDING_BOX} from './streetTiles';
import type {SamplePlace} from './types';

const SAMPLE_PLACES = [
  ...GOLDEN_GATE_PARK_PLACES,
  ...HAIGHT_PLACES,
  ...WESTERN_ADDITION_PLACES,
  ...CASTRO_PLACES,
  ...TWIN_PEAKS_PLACES,
  ...EUROPEAN_LANDMARKS,
  ...WORLD_LANDMARKS,
];
const FIRST_PAGE_ID = {en: 1001, es: 5001};
/** The Wikidata ids are made up, in a range that Wikidata has not reached. */
const FIRST_ITEM_ID = 900_000_001;
const CREDIT = {author: 'Wayside sample (model-drawn)', license: 'CC0'};

function getPhotoFile(illustration: Illustration): string {
  return `${illustration.join('_')}.jpg`;
}

function createArticles(place: SamplePlace, index: number): Article[] {
  return (['en', 'es'] as const).flatMap(lang => {
    const text = place[lang];
    if (!text) {
      return [];
    }
    return {
      ...text,
      ...place.position,
      pageId: FIRST_PAGE_ID[lang] + index,
      lang,
      enTitle: place.en?.title,
      wikidataId: `Q${FIRST_ITEM_ID + index}`,
      type: place.type ?? 'landmark',
      langlinkscount: place.languageCount,
      length: 2000 + 900 * place.languageCount,
      photoFile: place.illustration && getPhotoFile(place.illustration),
    };
  });
}

function createPhotos(): Map<string, Photo> {
  const photos = new Map<string, Photo>();
  for (const {illustration} of SAMPLE_PLACES) {
    if (illustration) {
      photos.set(
        getPhotoFile(illustration),
        createSvgPhoto(
          () => drawIllustration(illustration),
          ILLUSTRATION_SIZE,
          CREDIT,
        ),
      );
    }
  }
  return photos;
}

// Shared by every server in the process, so that each image renders once.
const PHOTOS = createPhotos();

/** The streets around Haight-Ashbury, and landmarks around the world. */
export function createSampleDataset(): Dataset {
  return {
    name: 'San Francisco sample',
    isSample: true,
    startPosition: {lat: 37.7683, lon: -122.4482},
    boundingBox: STREET_BOUNDING_BOX,
    places: SAMPLE_PLACES.flatMap(createArticles),
    photos: PHOTOS,
    readTile: readStreetTile,
  };
}
