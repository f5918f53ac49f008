import type {BoundingBox} from '../../app/domain/geo/types';
import type {Place, PlaceEntry} from '../../app/domain/place/types';
import {createSeededRandom} from '../../app/domain/random';
import {createRegion} from '../../app/domain/region/transitions';
import {createPlaceStore} from '../../app/services/storage/createPlaceStore';
import type {PlaceStore} from '../../app/services/storage/types';
import {createFakeServices} from '../../dev/fakes/createFakeServices';
import type {FakeDisk} from '../../dev/fakes/disk/FakeDisk';
import {createPlace} from '../fixtures/createPlace';

export const CITY: BoundingBox = [11, 48, 12, 49];

const getRandom = createSeededRandom(1);
export const CITY_PLACES = Array.from({length: 5000}, (_, index) =>
  createPlace({
    pageId: index + 1,
    lat: 48 + getRandom(),
    lon: 11 + getRandom(),
    notability: Math.floor(getRandom() * 300),
    summary: 'Text. '.repeat(100),
  }),
);

export function getIds(entries: readonly PlaceEntry[]): number[] {
  return entries.map(({pageId}) => pageId);
}

/** Publishes one region per list, and returns a store that has read nothing yet. */
export async function createStore(
  ...placeLists: Place[][]
): Promise<{store: PlaceStore; disk: FakeDisk}> {
  const {services, disk} = createFakeServices();
  const writer = createPlaceStore(services);
  for (const [index, places] of placeLists.entries()) {
    const region = createRegion({
      id: `region-${index}`,
      name: 'City',
      bbox: CITY,
      lang: 'en',
      createdAt: '2027-01-01T00:00:00.000Z',
    });
    await writer.shards.savePlaces(places);
    await writer.publishRegion(region, 'job', places);
  }
  disk.bytesRead = 0;
  return {store: createPlaceStore(services), disk};
}
