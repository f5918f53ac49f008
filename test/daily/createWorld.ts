import type {RegionSeed} from '../../dev/fakes/seedDisk';
import {createDataset, type Dataset} from '../../dev/server/startFakeServer';

/** Holds the one place of the world that has no photo, so that no online pick can be it. */
export const TOWN_REGION: RegionSeed = {
  name: 'Town',
  bbox: [11.495, 48.095, 11.505, 48.105],
};
export const TOWN_PLACE_TITLE = 'Old Bridge';

/** Returns 100 distant places with photos, titled `Landmark N`, and the place of TOWN_REGION. */
export function createWorld(): Dataset {
  const landmarks = Array.from({length: 100}, (_, index) => ({
    title: `Landmark ${index}`,
    description: 'distant landmark',
    extract: `The story of landmark ${index}.`,
    lat: -30,
    lon: index,
    photo: true as const,
  }));
  return createDataset({
    places: [{title: TOWN_PLACE_TITLE, lat: 48.1, lon: 11.5}, ...landmarks],
  });
}
