import {waitFor} from '@testing-library/react-native';

import {createRuntime} from '../../app/services/createRuntime';
import type {FakeServices} from '../../dev/fakes/createFakeServices';
import type {FakeServer} from '../../dev/server/startFakeServer';

const IDLE_INTERVAL_MS = 300;

/** Resolves, with `renderedIds` empty, once a Profiler has added nothing for one interval. */
export function waitUntilIdle(renderedIds: Set<string>): Promise<void> {
  return waitFor(
    () => {
      const renderCount = renderedIds.size;
      renderedIds.clear();
      expect(renderCount).toBe(0);
    },
    {interval: IDLE_INTERVAL_MS},
  );
}

/** Queues a download that stalls on its tiles, and resolves to the function that releases them. */
export async function queueRegion({
  fake,
  server,
}: {
  fake: FakeServices;
  server: FakeServer;
}): Promise<() => void> {
  let releaseTiles = () => {};
  const tilesReleased = new Promise<undefined>(resolve => {
    releaseTiles = () => resolve(undefined);
  });
  server.setInterceptor(({kind}) =>
    kind === 'tile' ? tilesReleased : undefined,
  );
  const {regions} = createRuntime(fake.services);
  await regions.start();
  await regions.download({
    name: 'Coast',
    bbox: [10, 54, 10.05, 54.05],
    lang: 'en',
    allowsCellular: false,
  });
  await regions.stop();
  return releaseTiles;
}
