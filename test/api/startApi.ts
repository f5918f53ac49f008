import {createWikipediaClient} from '../../app/services/api/createWikipediaClient';
import type {RequestOptions} from '../../app/services/api/types';
import {createManualClock} from '../../dev/fakes/clock/createManualClock';
import {createFakeServices} from '../../dev/fakes/createFakeServices';
import {
  createDataset,
  startFakeServer,
  type Fault,
  type PlaceInput,
} from '../../dev/server/startFakeServer';

export const CENTER = {lat: 41.9, lon: 12.5};
export const AREA = {center: CENTER, radiusM: 2500};

const cleanups: Array<() => Promise<void>> = [];

afterEach(() => Promise.all(cleanups.splice(0).map(cleanup => cleanup())));

/** Returns places that lie 1 m apart, northwards from CENTER. */
export function createPlaceInputs(
  count: number,
  fields: Partial<PlaceInput> = {},
): PlaceInput[] {
  return Array.from({length: count}, (_, index) => ({
    title: `Place ${index + 1}`,
    lat: CENTER.lat + index * 0.000009,
    lon: CENTER.lon,
    ...fields,
  }));
}

/** Starts a fake server and fake services that end with the current test. */
export async function startApi(places: Array<Partial<PlaceInput>> = []) {
  const server = await startFakeServer({
    dataset: createDataset({
      places: places.map(place => ({title: 'Place', ...CENTER, ...place})),
    }),
  });
  const clock = createManualClock();
  const fake = createFakeServices({server, clock});
  cleanups.push(() => {
    fake.kill();
    return server.close();
  });

  const retryDelaysMs: number[] = [];
  /** Records each wait for a retry in `retryDelaysMs`, and skips it. */
  const options: RequestOptions = {
    priority: 'user',
    onRetry: () =>
      setImmediate(() => {
        const [delayMs] = clock.getPendingDelaysMs();
        retryDelaysMs.push(delayMs);
        void clock.advanceTime(delayMs);
      }),
  };

  return {
    server,
    clock,
    fake,
    options,
    retryDelaysMs,
    wikipedia: createWikipediaClient(fake.services),
    /** Applies one of `faults` to each of the next requests. */
    failRequests: (...faults: Fault[]) =>
      server.setInterceptor(() => faults.shift()),
  };
}
