import {containsCoordinate} from '../../app/domain/geo/boundingBox';
import type {BoundingBox} from '../../app/domain/geo/types';
import type {Place} from '../../app/domain/place/types';
import type {Region} from '../../app/domain/region/types';
import {createRuntime, type Runtime} from '../../app/services/createRuntime';
import {
  createFakeServices,
  type FakeServices,
} from '../../dev/fakes/createFakeServices';
import type {
  Article,
  FakeServer,
  LoggedRequest,
} from '../../dev/server/startFakeServer';

export interface DownloadedDataset {
  /** Restarted in airplane mode after the download and an update. */
  fake: FakeServices;
  runtime: Runtime;
  region: Region;
  /** The full place of each entry that the map finds in the region. */
  places: Place[];
  downloadRequests: LoggedRequest[];
  updateRequests: LoggedRequest[];
}

/** Returns the geotagged articles of the wiki `lang` in the dataset's box. */
export function getExpectedArticles(
  {dataset}: FakeServer,
  lang: string,
): Article[] {
  return dataset.places.filter(
    ({lat, lon, ...article}) =>
      article.lang === lang &&
      lat !== undefined &&
      lon !== undefined &&
      containsCoordinate(dataset.boundingBox, {lat, lon}),
  );
}

async function recordRequests(
  server: FakeServer,
  {regions}: Runtime,
  startJob: () => Promise<unknown>,
): Promise<LoggedRequest[]> {
  server.clearRequests();
  await startJob();
  await regions.waitUntilIdle();
  return [...server.requests];
}

async function readPlaces(
  {storedPlaces}: Runtime,
  bbox: BoundingBox,
  lang: string,
): Promise<Place[]> {
  const places: Place[] = [];
  for (const entry of await storedPlaces.queryBoundingBox(bbox, lang)) {
    const place = await storedPlaces.getPlace(entry);
    if (place !== null) {
      places.push(place);
    }
  }
  return places;
}

/** Downloads the dataset's box in `lang`, updates it, and restarts the app offline. */
export async function downloadDataset(
  server: FakeServer,
  lang: string,
): Promise<DownloadedDataset> {
  const {boundingBox: bbox} = server.dataset;
  const onlineFake = createFakeServices({server});
  const online = createRuntime(onlineFake.services);
  await online.regions.start();
  const downloadRequests = await recordRequests(server, online, () =>
    online.regions.download({
      name: 'Dataset',
      bbox,
      lang,
      allowsCellular: true,
    }),
  );
  const updateRequests = await recordRequests(server, online, () =>
    online.regions.update(online.regions.getRegions()[0].id, lang),
  );

  onlineFake.device.setState({isAirplaneMode: true});
  const fake = onlineFake.restart();
  fake.disk.clearCache();
  const runtime = createRuntime(fake.services);
  await runtime.regions.start();
  await runtime.regions.waitUntilIdle();
  const [region] = runtime.regions.getRegions();
  // A linked article can have its own geotag just outside the box.
  const places = await readPlaces(runtime, [-180, -90, 180, 90], lang);
  return {fake, runtime, region, places, downloadRequests, updateRequests};
}
