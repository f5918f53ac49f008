import {createHash} from 'node:crypto';

import {containsCoordinate} from '../../../app/domain/geo/boundingBox';
import type {BoundingBox} from '../../../app/domain/geo/types';
import type {Place} from '../../../app/domain/place/types';
import type {Region} from '../../../app/domain/region/types';
import type {PlaceInput} from '../../../dev/server/dataset/createDataset';
import {TOWN, TOWN_PLACES} from './places';
import type {App} from './startApp';

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const TIMESTAMP_PATTERN = /\d{4}-\d\d-\d\dT[\d:.]+Z/g;

/** What a traveller sees of one place. */
interface PlaceView {
  title: string;
  summary: string | undefined;
  hasPhoto: boolean;
}

function sortByTitle(views: PlaceView[]): PlaceView[] {
  return views.sort((first, second) => first.title.localeCompare(second.title));
}

export function getExpectedViews(
  bbox: BoundingBox = TOWN,
  places: readonly PlaceInput[] = TOWN_PLACES,
): PlaceView[] {
  return sortByTitle(
    places
      .filter(({lat = NaN, lon = NaN}) => containsCoordinate(bbox, {lat, lon}))
      .map(({title, extract = '', photo}) => ({
        title,
        summary: extract,
        hasPhoto: Boolean(photo),
      })),
  );
}

/** Reads the map's places in `bbox`. A photo counts only if it is among the downloads. */
export async function readViews(
  {storedPlaces, photos}: App,
  bbox: BoundingBox = TOWN,
  lang = 'en',
): Promise<PlaceView[]> {
  const photoSizes = await photos.listPhotos('downloads');
  const views: PlaceView[] = [];
  for (const entry of await storedPlaces.queryBoundingBox(bbox, lang)) {
    const place = await storedPlaces.getPlace(entry);
    views.push({
      title: entry.title,
      summary: place?.summary,
      hasPhoto:
        photoSizes.has(entry.photoKey ?? '') &&
        photoSizes.has(place?.photoKey ?? '') &&
        Boolean(place?.photoCredit),
    });
  }
  return sortByTitle(views);
}

/** Lists the stored files of regions, without the map source that the online map also uses. */
export function listRegionFiles({fake}: App): string[] {
  return fake.disk
    .listFilePaths('downloads')
    .filter(path => !path.includes('map-source'));
}

/** Returns every file and pack, without what differs between two clean runs: ids, times and row order. */
export function getStoreSnapshot({fake: {disk}, regions}: App): object {
  const normalizeText = (text: string) =>
    regions
      .getRegions()
      .reduce((result, {id, name}) => result.replaceAll(id, name), text)
      .replace(UUID_PATTERN, 'ID')
      .replace(TIMESTAMP_PATTERN, 'TIME');

  function describeFile(path: string): unknown {
    const text = normalizeText(disk.readText(path) ?? '');
    if (path.startsWith('downloads/places/') && path.endsWith('.json')) {
      const rows: Place[] = JSON.parse(text).data;
      return rows.sort((first, second) => first.pageId - second.pageId);
    }
    return path.endsWith('.jpg')
      ? createHash('sha1').update(text).digest('hex')
      : path.endsWith('.json') && JSON.parse(text);
  }

  return {
    problems: regions.getProblems(),
    files: Object.fromEntries(
      disk
        .listFilePaths()
        .filter(path => !path.endsWith('.previous'))
        .map(path => [normalizeText(path), describeFile(path)]),
    ),
    packs: disk.tables.packs
      .getValues()
      .map(({regionId}) => normalizeText(regionId))
      .sort(),
    mapResources: disk.tables.mapResources.getKeys().sort(),
  };
}

/** Records the region named `name` at each change. */
export function recordRegion({regions}: App, name = 'Town'): Region[] {
  const history: Region[] = [];
  regions.subscribe(() => {
    const region = regions.getRegions().find(other => other.name === name);
    if (region !== undefined && region !== history.at(-1)) {
      history.push(region);
    }
  });
  return history;
}

export function removeRepeats<Value>(values: Value[]): Value[] {
  return values.filter((value, index) => value !== values[index - 1]);
}
