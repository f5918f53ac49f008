import type {BoundingBox} from '../../../app/domain/geo/types';
import type {Region} from '../../../app/domain/region/types';
import {createRuntime, type Runtime} from '../../../app/services/createRuntime';
import type {ManualClock} from '../../../dev/fakes/clock/createManualClock';
import {
  createFakeServices,
  type FakeServices,
  type FakeServicesOptions,
} from '../../../dev/fakes/createFakeServices';
import type {PlaceInput} from '../../../dev/server/dataset/createDataset';
import {
  createDataset,
  startFakeServer,
  type FakeServer,
} from '../../../dev/server/startFakeServer';
import {createSimulation} from './createSimulation';
import {TOWN, TOWN_PLACES} from './places';

/** One launch of the app without its screens. */
export interface App extends Runtime {
  fake: FakeServices;
  getRegion(name?: string): Region;
  /** Resolves to the region's id once it is queued. */
  queueRegion(
    name?: string,
    bbox?: BoundingBox,
    lang?: string,
  ): Promise<string>;
  /** Resolves to the region once no job runs. */
  downloadRegion(
    name?: string,
    bbox?: BoundingBox,
    lang?: string,
  ): Promise<Region>;
  updateRegion(name?: string, lang?: string): Promise<Region>;
  retryRegion(name?: string): Promise<Region>;
  /** Kills the process, and resolves to a new launch once it is idle. */
  restart(): Promise<App>;
}

const cleanups: Array<() => unknown> = [];

afterEach(async () => {
  for (const cleanUp of cleanups.splice(0).reverse()) {
    await cleanUp();
  }
});

/** Resolves once the start-up repair and any resumed jobs have ended. */
export async function launchApp(fake: FakeServices): Promise<App> {
  cleanups.push(fake.kill);
  const runtime = createRuntime(fake.services);
  const {regions} = runtime;

  function getRegion(name = 'Town'): Region {
    const region = regions.getRegions().find(other => other.name === name);
    if (region === undefined) {
      throw new Error(`No region has the name ${name}`);
    }
    return region;
  }

  async function queueRegion(name = 'Town', bbox = TOWN, lang = 'en') {
    const request = {name, bbox, lang, allowsCellular: false};
    return (await regions.download(request)).id;
  }

  async function finishCommand(command: Promise<unknown>, name?: string) {
    await command;
    await regions.waitUntilIdle();
    return getRegion(name);
  }

  await regions.start();
  await regions.waitUntilIdle();
  return {
    ...runtime,
    fake,
    getRegion,
    queueRegion,
    downloadRegion: (name, bbox, lang) =>
      finishCommand(queueRegion(name, bbox, lang), name),
    updateRegion: (name, lang = 'en') =>
      finishCommand(regions.update(getRegion(name).id, lang), name),
    retryRegion: name => finishCommand(regions.retry(getRegion(name).id), name),
    restart: () => launchApp(fake.restart()),
  };
}

/** Starts a server that has `places`, and the app on an empty disk. Both end with the test. */
export async function startApp(
  places: readonly PlaceInput[] = TOWN_PLACES,
  options: FakeServicesOptions = {},
): Promise<{app: App; server: FakeServer; clock: ManualClock}> {
  const server = await startFakeServer({dataset: createDataset({places})});
  cleanups.push(server.close);
  const simulation = createSimulation();
  const fake = createFakeServices({server, ...simulation, ...options});
  return {app: await launchApp(fake), server, clock: simulation.clock};
}
