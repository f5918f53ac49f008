import {editTown} from './support/editTown';
import {getExpectedViews} from './support/inspect';
import {EAST, WEST} from './support/places';
import {startApp, type App} from './support/startApp';

function damageBothCopies({fake}: App, path: string): void {
  fake.disk.writeText(path, '{');
  fake.disk.writeText(`${path}.previous`, '{');
}

describe("West's membership list is damaged, and the overlapping East is deleted", () => {
  async function startOverlap() {
    const {app, server} = await startApp();
    const {id} = await app.downloadRegion('West', WEST);
    await app.downloadRegion('East', EAST);
    const directory = `downloads/regions/${id}`;
    const indexPath = app.fake.disk
      .listFilePaths(directory)
      .find(path => path.endsWith('/0.json'))!;
    const manifestPath = `${directory}/manifest.json`;
    return {app, server, indexPath, manifestPath};
  }

  async function expectDeleteKeepsSharedData(app: App): Promise<App> {
    const readSharedFiles = () =>
      ['downloads/places', 'downloads/photos']
        .flatMap(directory => app.fake.disk.listFilePaths(directory))
        .map(path => app.fake.disk.readText(path));
    const sharedFiles = readSharedFiles();
    // The second launch no longer finds the quarantined file.
    const restartedApp = await (await app.restart()).restart();

    await restartedApp.regions.remove(restartedApp.getRegion('East').id);

    expect(readSharedFiles()).toEqual(sharedFiles);
    return restartedApp;
  }

  test('an unreadable manifest removes no shared place', async () => {
    const {app, manifestPath} = await startOverlap();
    damageBothCopies(app, manifestPath);

    await expectDeleteKeepsSharedData(app);
  });

  test('an unreadable index chunk removes no shared place', async () => {
    const {app, indexPath} = await startOverlap();
    app.fake.disk.writeText(indexPath, '{');

    await expectDeleteKeepsSharedData(app);
  });

  test('a rolled-back manifest removes no shared place', async () => {
    const {app, server, manifestPath} = await startOverlap();
    const oldManifest = app.fake.disk.readText(manifestPath) ?? '';
    editTown(server);
    await app.updateRegion('West');
    app.fake.disk.writeText(manifestPath, oldManifest);

    await expectDeleteKeepsSharedData(app);
  });

  test("East's own places are removed once West is repaired", async () => {
    const {app, manifestPath} = await startOverlap();
    damageBothCopies(app, manifestPath);
    const restartedApp = await expectDeleteKeepsSharedData(app);

    await restartedApp.retryRegion('West');

    let storedCount = 0;
    await restartedApp.storedPlaces.scanPlaces(places => {
      storedCount += places.length;
    });
    expect(storedCount).toBe(getExpectedViews(WEST).length);
  });
});
