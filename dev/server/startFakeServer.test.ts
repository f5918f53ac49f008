import sharp from 'sharp';
import {
  createDataset,
  startFakeServer,
  type FakeServer,
} from './startFakeServer';
import {
  getApiUrl,
  openResponse,
  queryApi,
  sendRequest,
  USER_AGENT,
} from './testClient';

const dataset = createDataset({
  places: [
    {title: 'Old Bridge', lat: 48, lon: 11, photo: true},
    {title: 'Clock Tower', lat: 48.001, lon: 11},
  ],
});

let server: FakeServer;

beforeEach(async () => {
  server = await startFakeServer({dataset});
});

afterEach(() => server.close());

async function getThumbnailUrl(width) {
  const reply = await queryApi(
    server,
    `pageids=1&prop=pageimages&pithumbsize=${width}`,
  );
  return reply.query.pages[0].thumbnail.source;
}

function putMode(mode) {
  return fetch(`${server.url}/control/mode`, {
    method: 'PUT',
    body: JSON.stringify({mode}),
  });
}

test.each([
  [{}, 403],
  [{'User-Agent': 'okhttp/4.12.0'}, 403],
  [{'User-Agent': 'axios/1.7.0'}, 403],
  [{'User-Agent': 'Mozilla/5.0 Chrome/140'}, 200],
  [{'User-Agent': USER_AGENT}, 200],
])(
  'the API and thumbnails answer headers %j with %i',
  async (headers, status) => {
    expect(await sendRequest(getApiUrl(server), headers)).toMatchObject({
      status,
    });
    expect(
      await sendRequest(await getThumbnailUrl(330), headers),
    ).toMatchObject({status});
  },
);

describe('thumbnails', () => {
  test('a requested width is rounded up to a standard width', async () => {
    const {body} = await sendRequest(await getThumbnailUrl(320));
    expect(await sharp(body).metadata()).toMatchObject({
      format: 'jpeg',
      width: 330,
    });
  });

  test('a URL with another width is refused', async () => {
    const url = (await getThumbnailUrl(330)).replace('330px', '320px');
    expect(await sendRequest(url)).toMatchObject({status: 400});
  });

  test('a photo narrower than the request is the original', async () => {
    const {body} = await sendRequest(await getThumbnailUrl(1920));
    expect(await sharp(body).metadata()).toMatchObject({width: 1600});
  });
});

describe('faults', () => {
  test('rateLimited sends a Retry-After header that a browser can read', async () => {
    server.setMode('rateLimited');
    expect(await sendRequest(getApiUrl(server))).toMatchObject({
      status: 429,
      headers: {
        'retry-after': '11',
        'access-control-expose-headers': expect.stringContaining('Retry-After'),
      },
    });
  });

  test('failing affects the API but not the map', async () => {
    server.setMode('failing');
    expect(await sendRequest(getApiUrl(server))).toMatchObject({status: 503});
    expect(await sendRequest(server.mapStyleUrl)).toMatchObject({status: 200});
  });

  test('unresponsive leaves a request unanswered until close', async () => {
    server.setMode('unresponsive');
    const arrival = new Promise(resolve => server.setInterceptor(resolve));
    const outcome = sendRequest(getApiUrl(server)).catch(error => error.code);
    await arrival;
    await server.close();
    expect(await outcome).toBe('ECONNRESET');
  });

  test.each([
    [{type: 'maxlag'}, '"code":"maxlag"'],
    [
      {type: 'apiError', code: 'cirrussearch-too-busy-error'},
      '"code":"cirrussearch-too-busy-error"',
    ],
    [{type: 'captivePortal'}, '<html>'],
    [{type: 'response', body: '{"query":7}'}, '{"query":7}'],
    [{type: 'delay', delayMs: 1}, '"batchcomplete":true'],
  ] as const)('fault %j arrives as HTTP 200', async (fault, expectedText) => {
    server.setInterceptor(() => fault);
    const {status, body} = await sendRequest(getApiUrl(server));
    expect(status).toBe(200);
    expect(body.toString()).toContain(expectedText);
  });

  test('partialResult shortens the list and warns', async () => {
    server.setInterceptor(() => ({type: 'partialResult', resultCount: 1}));
    const reply = await queryApi(
      server,
      'list=geosearch&gscoord=48|11&errorformat=plaintext',
    );
    expect(reply.query.geosearch).toHaveLength(1);
    expect(reply.warnings).toMatchObject([{code: 'geodata-search-timeout'}]);
  });

  test('stalledBody sends the headers and an incomplete body', async () => {
    server.setInterceptor(() => ({type: 'stalledBody'}));
    const response = await openResponse(getApiUrl(server));
    const chunk: Buffer = await new Promise(resolve =>
      response.once('data', resolve),
    );
    expect(chunk.length).toBeLessThan(
      Number(response.headers['content-length']),
    );
    response.destroy();
  });

  test.each(['truncatedBody', 'connectionReset'] as const)(
    '%s breaks the connection',
    async type => {
      server.setInterceptor(() => ({type}));
      await expect(sendRequest(getApiUrl(server))).rejects.toMatchObject({
        code: 'ECONNRESET',
      });
    },
  );
});

describe('control endpoint', () => {
  test('reports the mode that was set and the extent of the dataset', async () => {
    await putMode('delayed');
    const response = await fetch(`${server.url}/control`);
    expect(await response.json()).toMatchObject({
      mode: 'delayed',
      dataset: {boundingBox: [11, 48, 11, 48.001]},
    });
  });

  test('refuses an unknown mode', async () => {
    expect((await putMode('slow')).status).toBe(400);
  });

  test('returns the request log', async () => {
    await queryApi(server, 'pageids=1', 'es');
    const response = await fetch(`${server.url}/control/requests`);
    expect(await response.json()).toMatchObject([
      {
        kind: 'api',
        lang: 'es',
        params: {pageids: '1'},
        userAgent: USER_AGENT,
        status: 200,
      },
    ]);
  });

  test('clears the request log', async () => {
    await queryApi(server, 'pageids=1');
    await fetch(`${server.url}/control/requests`, {method: 'DELETE'});
    expect(server.requests).toEqual([]);
  });
});
