import {test as baseTest, expect} from '@playwright/test';

import {
  startFakeServer,
  type FakeServer,
  type FakeServerOptions,
} from '../../dev/server/startFakeServer';
import {AppDriver} from './AppDriver';
import {watchPageProblems} from './watchPageProblems';

interface Fixtures {
  /** Set it with `test.use`. Default: the sample dataset. */
  serverOptions: FakeServerOptions;
  server: FakeServer;
  app: AppDriver;
}

/** Each test has its own fake server and browser storage. */
export const test = baseTest.extend<Fixtures>({
  serverOptions: [{}, {option: true}],
  async server({serverOptions}, provide) {
    const server = await startFakeServer(serverOptions);
    await provide(server);
    await server.close();
  },
  async app({page, server}, provide) {
    const problems = watchPageProblems(page, server.url);
    await provide(new AppDriver(page, server));
    expect(problems).toEqual([]);
  },
});

export {expect};
