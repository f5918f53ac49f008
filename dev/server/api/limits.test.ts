import {
  createDataset,
  startFakeServer,
  type FakeServer,
} from '../startFakeServer';
import {getApiUrl, queryApi, sendRequest} from '../testClient';

const GEOSEARCH = 'list=geosearch&gscoord=48|11';
const GENERATOR = 'generator=geosearch&ggscoord=48|11&ggsradius=10000';

let server: FakeServer;

beforeAll(async () => {
  const places = Array.from({length: 600}, (_item, index) => ({
    title: `Place ${index + 1}`,
    lat: 48 + index / 10000,
    lon: 11,
    extract: 'A test place.',
    langlinkscount: index,
    photo: true,
  }));
  server = await startFakeServer({dataset: createDataset({places})});
});

afterAll(() => server.close());

function listPageIds(count) {
  return Array.from({length: count}, (_item, index) => index + 1).join('|');
}

function countPagesWith(reply, key) {
  return reply.query.pages.filter(page => key in page).length;
}

test('geosearch returns the nearest 500 with no sign of truncation', async () => {
  const reply = await queryApi(
    server,
    `${GEOSEARCH}&gsradius=10000&gslimit=500`,
  );
  expect(Object.keys(reply)).toEqual(['batchcomplete', 'query']);
  expect(reply.query.geosearch.map(page => page.pageid).join('|')).toBe(
    listPageIds(500),
  );
});

test('gssort=relevance selects from the whole circle', async () => {
  const reply = await queryApi(
    server,
    `${GEOSEARCH}&gsradius=10000&gslimit=2&gssort=relevance`,
  );
  expect(reply.query.geosearch.map(page => page.pageid)).toEqual([600, 599]);
});

test('gsbbox returns only the places inside the box', async () => {
  const reply = await queryApi(
    server,
    'list=geosearch&gsbbox=48.00015|10.9|47.9|11.1',
  );
  expect(reply.query.geosearch.map(page => page.pageid)).toEqual([1, 2]);
});

test('a limit above the maximum is clamped with a warning', async () => {
  const reply = await queryApi(
    server,
    `${GEOSEARCH}&gsradius=10000&gslimit=501&errorformat=plaintext`,
  );
  expect(reply.query.geosearch).toHaveLength(500);
  expect(reply.warnings).toMatchObject([{code: 'outofrange'}]);
});

test.each([
  ['outofrange', `${GEOSEARCH}&gsradius=10001`],
  ['outofrange', `${GEOSEARCH}&gsradius=9`],
  ['badinteger', `${GEOSEARCH}&gsradius=100.5`],
  ['badvalue', `${GEOSEARCH}&gssort=title`],
  ['invalid-coord', 'list=geosearch&gscoord=48|180.1'],
  ['invalid-coord', 'list=geosearch&gscoord=48|'],
  ['invalid-bbox', 'list=geosearch&gsbbox=48|11|48.1|11.1'],
  ['toobig', 'list=geosearch&gsbbox=49|11|48|12'],
  ['missingparam', 'list=geosearch'],
  ['multisource', 'pageids=1&titles=A'],
  ['badvalue', 'pageids=1&formatversion=1'],
  ['badcontinue', 'pageids=1&continue=x'],
  ['maxlag', 'pageids=1&maxlag=-2'],
])('error %s arrives as HTTP 200 for %s', async (code, query) => {
  const {status, headers, body} = await sendRequest(getApiUrl(server, query));
  expect(status).toBe(200);
  expect(headers['mediawiki-api-error']).toBe(code);
  expect(JSON.parse(body.toString()).error.code).toBe(code);
});

test('51 page ids are refused', async () => {
  const reply = await queryApi(
    server,
    `pageids=${listPageIds(51)}&errorformat=plaintext`,
  );
  expect(reply.errors).toMatchObject([{code: 'toomanyvalues'}]);
});

test('a misspelled parameter causes a warning', async () => {
  const reply = await queryApi(server, 'pageids=1&exinto=1');
  expect(reply.warnings.main.warnings).toBe('Unrecognized parameter: exinto.');
});

test('extracts come 20 per reply, and finished modules are not repeated', async () => {
  const query = `pageids=${listPageIds(50)}&prop=extracts|pageimages&exintro=1`;
  const first = await queryApi(server, query);
  const second = await queryApi(
    server,
    `${query}&${new URLSearchParams(first.continue)}`,
  );
  const third = await queryApi(
    server,
    `${query}&${new URLSearchParams(second.continue)}`,
  );
  const replies = [first, second, third];
  expect(replies.map(reply => countPagesWith(reply, 'extract'))).toEqual([
    20, 20, 10,
  ]);
  expect(replies.map(reply => countPagesWith(reply, 'thumbnail'))).toEqual([
    50, 0, 0,
  ]);
  expect(third.continue).toBeUndefined();
});

test.each([
  ['coordinates', 'coordinates', 15, [10, 5]],
  ['pageimages', 'thumbnail', 60, [50, 10]],
])(
  '%s continues after its default limit',
  async (module, key, pageCount, expectedCounts) => {
    const query = `${GENERATOR}&ggslimit=${pageCount}&prop=${module}`;
    const first = await queryApi(server, query);
    const second = await queryApi(
      server,
      `${query}&${new URLSearchParams(first.continue)}`,
    );
    expect([first, second].map(reply => countPagesWith(reply, key))).toEqual(
      expectedCounts,
    );
  },
);

test('an empty generator has no query key', async () => {
  expect(await queryApi(server, 'generator=geosearch&ggscoord=0|0')).toEqual({
    batchcomplete: true,
  });
});
