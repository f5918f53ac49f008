import '../../../test/native/nativeModules';

import {once} from 'node:events';
import {createServer} from 'node:http';

import {blobUtilModule} from '../../../test/native/modules/blobUtil';
import {AbortError} from '../timing';
import {downloadFile} from './downloadFile';

const USER_AGENT = 'Wayside/1.0.0 (team@wayside.example)';
let server;

beforeEach(async () => {
  server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

afterEach(() => {
  server.close();
  server.closeAllConnections();
});

function startDownload(signal = new AbortController().signal) {
  return downloadFile({
    url: `http://127.0.0.1:${server.address().port}/photo.jpg`,
    headers: {'User-Agent': USER_AGENT},
    path: 'cache/photo.part',
    signal,
  });
}

it('sends the User-Agent header', async () => {
  const download = startDownload();
  const [request, response] = await once(server, 'request');
  response.end();
  await download;

  expect(request.headers['user-agent']).toBe(USER_AGENT);
});

it('resolves for a 429, with header names in lower case', async () => {
  server.on('request', (_request, response) =>
    response.writeHead(429, {'Retry-After': '11'}).end('Too many requests'),
  );

  expect(await startDownload()).toMatchObject({
    status: 429,
    headers: {'retry-after': '11'},
  });
});

it('accepts the response without headers that iOS can give', async () => {
  blobUtilModule.fetchBlob.mockImplementationOnce((...args) =>
    setImmediate(args.at(-1), null, 'path', '', {status: 200}),
  );

  expect(await startDownload()).toEqual({status: 200, headers: {}});
});

it('cancels a stalled transfer when the signal aborts', async () => {
  const controller = new AbortController();
  const download = startDownload(controller.signal);
  await once(server, 'request');
  controller.abort();

  await expect(download).rejects.toThrow(AbortError);
  expect(blobUtilModule.cancelRequest).toHaveBeenCalledTimes(1);
});

it('sends no request if the signal has already aborted', async () => {
  await expect(startDownload(AbortSignal.abort())).rejects.toThrow(AbortError);
  expect(blobUtilModule.fetchBlob).not.toHaveBeenCalled();
});
