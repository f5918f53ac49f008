import './nativeModules';

import {once} from 'node:events';
import {createServer} from 'node:http';

import {waitFor} from '@testing-library/react-native';

import {createNativeFileSystem} from '../../app/services/native/createNativeFileSystem';
import {createNativeTilePacks} from '../../app/services/native/createNativeTilePacks';
import {startFakeServer} from '../../dev/server/startFakeServer';
import {describeFileSystemContract} from '../contracts/fileSystem';
import {describeTilePacksContract} from '../contracts/tilePacks';
import {startFakes} from '../support/startFakes';
import {connectPackEngine, offlineModule} from './modules/offline';

describe('files', () => {
  let server;

  beforeEach(async () => {
    server = createServer();
    await once(server.listen(0, '127.0.0.1'), 'listening');
  });

  afterEach(() => {
    server.close();
    server.closeAllConnections();
  });

  describeFileSystemContract(() => {
    const url = `http://127.0.0.1:${server.address().port}/photo.jpg`;
    let userAgent;
    return {
      files: createNativeFileSystem(),
      serveResponse(status, body) {
        server.on('request', (request, response) => {
          userAgent = request.headers['user-agent'];
          response.writeHead(status).end(body);
        });
        return url;
      },
      serveStalledResponse: () => url,
      getLastUserAgent: () => userAgent,
    };
  });
});

describe('tile packs', () => {
  let server;
  let tilePacks;

  beforeAll(async () => {
    server = await startFakeServer();
  });

  // The library caches its list of packs for the life of the process.
  afterEach(async () => {
    for (const {id} of await tilePacks.list()) {
      await tilePacks.remove(id);
    }
  });

  afterAll(() => server.close());

  describeTilePacksContract(() => {
    const {services, device} = startFakes({
      server,
      device: {isAirplaneMode: true},
    });
    connectPackEngine(services.tilePacks);
    tilePacks = createNativeTilePacks();
    return {
      tilePacks,
      styleUrl: server.mapStyleUrl,
      async finishDownload(packId) {
        device.setState({isAirplaneMode: false});
        await waitFor(
          async () =>
            expect((await tilePacks.getStatus(packId)).state).toBe('complete'),
          {timeout: 30_000},
        );
      },
      refuseDownload: id =>
        offlineModule.onError.emit({id, message: 'HTTP status code 403'}),
    };
  });
});
