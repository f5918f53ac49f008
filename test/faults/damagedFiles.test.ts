import {createFakeServices} from '../../dev/fakes/createFakeServices';
import type {FakeDisk} from '../../dev/fakes/disk/FakeDisk';
import {createSimulation} from './support/createSimulation';
import {getExpectedViews, readViews} from './support/inspect';
import {EAST, TOWN_PLACES, WEST} from './support/places';
import {holdRequest, isCredit} from './support/requests';
import {launchApp, startApp, type App} from './support/startApp';

type Damage = (disk: FakeDisk, path: string) => void;

const DAMAGES: Array<[name: string, damage: Damage]> = [
  [
    'truncated',
    (disk, path) =>
      disk.writeText(path, (disk.readText(path) ?? '').slice(0, 100)),
  ],
  ['empty', (disk, path) => disk.writeText(path, '')],
  [
    'not UTF-8',
    (disk, path) => disk.putFile(path, Uint8Array.of(0x7b, 0xe8, 0xaa), 0),
  ],
  [
    'of the wrong shape',
    (disk, path) => disk.writeText(path, '{"version":1,"data":[{"a":1}]}'),
  ],
];

/** Yields a launch per JSON file of `app`, each with that one file damaged. */
async function* launchWithEachFileDamaged(app: App, damage: Damage) {
  app.fake.kill();
  const {config} = app.services;
  const paths = app.fake.disk
    .listFilePaths()
    .filter(path => /\.json/.test(path));
  for (const path of paths) {
    const disk = app.fake.disk.clone();
    damage(disk, path);
    const fake = createFakeServices({config, disk, ...createSimulation()});
    yield {path, damagedApp: await launchApp(fake)};
  }
}

function getRecordPath(app: App, name?: string): string {
  return `user/regions/${app.getRegion(name).id}.json`;
}

describe.each(DAMAGES)('each JSON file in turn is %s', (_, damage) => {
  test('a ready region recovers or says that it needs downloading again', async () => {
    const {app} = await startApp();
    await app.downloadRegion();
    const outcomes = new Set<string>();

    for await (const {path, damagedApp} of launchWithEachFileDamaged(
      app,
      damage,
    )) {
      const {state, failure} = damagedApp.getRegion();
      const [fileKind] = path.match(
        /map-source|places|index(?!.*titles)|titles|manifest|user/,
      ) ?? [path];
      outcomes.add(`${fileKind}: ${failure?.cause ?? state}`);
      await damagedApp.retryRegion();
      expect(await readViews(damagedApp)).toEqual(getExpectedViews());
    }

    expect([...outcomes]).toEqual([
      'map-source: ready',
      'places: dataMissing',
      'index: dataMissing',
      'titles: ready',
      'manifest: ready',
      'user: ready',
    ]);
  });

  test('an unfinished download still completes', async () => {
    const {app, server} = await startApp();
    const creditIsHeld = holdRequest(server, isCredit);
    await app.queueRegion();
    await creditIsHeld;

    for await (const {damagedApp} of launchWithEachFileDamaged(app, damage)) {
      expect(await readViews(damagedApp)).toEqual(getExpectedViews());
    }
  });
});

test('a region whose record and its previous copy are invalid is restored from its manifest', async () => {
  const {app} = await startApp();
  const region = await app.downloadRegion();
  app.fake.disk.writeText(getRecordPath(app), '{');
  app.fake.disk.writeText(`${getRecordPath(app)}.previous`, '{');

  const restartedApp = await app.restart();

  expect(restartedApp.getRegion()).toMatchObject({
    state: 'ready',
    tilePackId: region.tilePackId,
    sizeBytes: region.sizeBytes,
  });
  expect(await readViews(restartedApp)).toEqual(getExpectedViews());
});

test('a record that cannot be restored is reported, and other regions stay listed', async () => {
  const {app} = await startApp();
  await app.downloadRegion('West', WEST);
  await app.downloadRegion('East', EAST);
  app.fake.disk.writeText(getRecordPath(app, 'East'), '{');
  app.fake.disk.writeText(`${getRecordPath(app, 'East')}.previous`, '{');
  app.fake.disk.dropDownloads();

  const {regions} = await app.restart();

  expect(regions.getRegions().map(({name}) => name)).toEqual(['West']);
  expect(regions.getProblems()).toEqual(['regionUnreadable']);
});

test('a record of a newer format is reported, and its data is kept', async () => {
  const {app} = await startApp();
  await app.downloadRegion();
  app.fake.disk.writeText(getRecordPath(app), '{"version":2,"data":{}}');
  const paths = app.fake.disk.listFilePaths();

  const {regions} = await app.restart();

  expect(regions.getProblems()).toEqual(['newerFormat']);
  expect(app.fake.disk.listFilePaths()).toEqual(paths);
  expect(app.fake.disk.tables.packs.getKeys()).toHaveLength(1);
});

test('a shard that turns invalid while the app runs fails its region', async () => {
  const {app} = await startApp();
  await app.downloadRegion();
  app.fake.disk.writeText('downloads/places/0.json', '{');

  await app.storedPlaces.getPlace({lang: 'en', pageId: TOWN_PLACES[0].pageId});
  await app.regions.waitUntilIdle();

  expect(app.getRegion().failure).toEqual({cause: 'dataMissing'});
});

test('an invalid shard is quarantined until its region is repaired', async () => {
  const {app} = await startApp();
  await app.downloadRegion();
  const quarantinePath = 'downloads/places/0.json.corrupt-1';
  app.fake.disk.writeText('downloads/places/0.json', '{');

  const restartedApp = await app.restart();
  expect(app.fake.disk.readText(quarantinePath)).toBe('{');

  await restartedApp.retryRegion();
  expect(app.fake.disk.readText(quarantinePath)).toBeNull();
});
