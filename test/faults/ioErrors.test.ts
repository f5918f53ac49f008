import {createFakeServices} from '../../dev/fakes/createFakeServices';
import {createSimulation} from './support/createSimulation';
import {editTown} from './support/editTown';
import {getExpectedViews, readViews} from './support/inspect';
import {EAST, TOWN, WEST} from './support/places';
import {launchApp, startApp, type App} from './support/startApp';

jest.setTimeout(300_000);

/** Runs `operate` on clones of the disk, failing one storage operation each time, and then calls `verify`. */
async function sweepIoErrors(
  {fake, services: {config}}: App,
  operate: (app: App) => Promise<unknown>,
  verify: (app: App) => Promise<void>,
): Promise<void> {
  fake.kill();
  let hasFailed = true;
  for (let failingIndex = 0; hasFailed; failingIndex++) {
    const disk = fake.disk.clone();
    const app = await launchApp(
      createFakeServices({config, disk, ...createSimulation()}),
    );
    let operationCount = 0;
    disk.injectFault = ({name}) =>
      name !== 'request' && operationCount++ === failingIndex
        ? 'fail'
        : undefined;
    // A command may reject; the stored data must be intact either way.
    await operate(app).catch(() => undefined);
    disk.injectFault = null;
    hasFailed = operationCount > failingIndex;
    await verify(await app.restart());
  }
}

test('an I/O error at any point of a launch damages nothing', async () => {
  const {app} = await startApp();
  await app.downloadRegion();

  await sweepIoErrors(
    app,
    async launchedApp => (await launchedApp.restart()).fake.kill(),
    async restartedApp => {
      expect(restartedApp.getRegion().state).toBe('ready');
      expect(await readViews(restartedApp)).toEqual(getExpectedViews());
    },
  );
});

test('an I/O error at any point of an update leaves a region that can be updated', async () => {
  const {app, server} = await startApp();
  await app.downloadRegion();
  const editedViews = getExpectedViews(TOWN, editTown(server));

  await sweepIoErrors(
    app,
    ({updateRegion}) => updateRegion(),
    async restartedApp => {
      expect(restartedApp.getRegion().state).toBe('ready');
      await restartedApp.updateRegion();
      expect(await readViews(restartedApp)).toEqual(editedViews);
    },
  );
});

test('an I/O error at any point of a delete keeps the overlapping region whole', async () => {
  const {app} = await startApp();
  await app.downloadRegion('West', WEST);
  const {id} = await app.downloadRegion('East', EAST);

  await sweepIoErrors(
    app,
    ({regions}) => regions.remove(id),
    async restartedApp => {
      expect(restartedApp.getRegion('West').state).toBe('ready');
      expect(await readViews(restartedApp, WEST)).toEqual(
        getExpectedViews(WEST),
      );
    },
  );
});
