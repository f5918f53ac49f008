import type {BoundingBox} from '../../app/domain/geo/types';
import {getExpectedViews, readViews} from './support/inspect';
import {generatePlaces, getBoxAround, TOWN} from './support/places';
import {startApp} from './support/startApp';

function generateWithoutPhotos(count: number, bbox: BoundingBox) {
  return generatePlaces(count, bbox).map((place, index) => ({
    ...place,
    pageId: index + 1,
    photo: false,
  }));
}

test.each<[string, BoundingBox]>([
  ['across the antimeridian', [179.92, -16.84, -179.93, -16.8]],
  ['at 78° north', [15.1, 78.2, 15.9, 78.23]],
])('a dense region %s stores every place', async (_, bbox) => {
  const places = generateWithoutPhotos(1100, bbox);
  const {app} = await startApp(places);

  const region = await app.downloadRegion('Town', bbox);

  expect(region).toMatchObject({state: 'ready', isIncomplete: false});
  expect(await app.storedPlaces.queryBoundingBox(bbox, 'en')).toHaveLength(
    1100,
  );
});

test('a region with no places is ready, also after a restart', async () => {
  const {app} = await startApp();

  await app.downloadRegion('Town', getBoxAround({lat: 30, lon: -40}, 500));

  expect((await app.restart()).getRegion()).toMatchObject({
    state: 'ready',
    placeCount: 0,
  });
});

test('more than 500 places at one coordinate end as an incomplete region', async () => {
  const crowdedPlaces = generateWithoutPhotos(520, TOWN).map(place => ({
    ...place,
    lat: 48.1011,
    lon: 11.5011,
  }));
  const distantPlace = {title: 'Distant', lat: 48.1028, lon: 11.5058};
  const {app} = await startApp([...crowdedPlaces, distantPlace]);

  const region = await app.downloadRegion();

  expect(region).toMatchObject({state: 'ready', isIncomplete: true});
  const entries = await app.storedPlaces.getRegionEntries(region.id);
  expect(entries.length).toBeGreaterThan(500);
  expect(entries.map(({title}) => title)).toContain('Distant');
});

test.each(['Roma 🏛️👩‍👩‍👧', 'a/b\\c', '..', '../../user', '{{name}} %s "$&"'])(
  'the name %s is kept as text and is part of no path',
  async name => {
    const {app} = await startApp();
    const {id} = await app.downloadRegion(name);

    const restartedApp = await app.restart();

    expect(restartedApp.getRegion(name).state).toBe('ready');
    expect(await readViews(restartedApp)).toEqual(getExpectedViews());
    expect(app.fake.disk.listFilePaths('user')).toEqual([
      `user/regions/${id}.json`,
      `user/regions/${id}.json.previous`,
    ]);
  },
);
