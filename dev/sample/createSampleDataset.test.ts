import {VectorTile} from '@mapbox/vector-tile';
import Pbf from 'pbf';
import sharp from 'sharp';
import {startFakeServer, type FakeServer} from '../server/startFakeServer';
import {sendRequest} from '../server/testClient';

jest.setTimeout(60000);

let server: FakeServer;

beforeAll(async () => {
  server = await startFakeServer();
});

afterAll(() => server.close());

async function fetchJson(url) {
  return JSON.parse((await sendRequest(url)).body.toString());
}

async function requestTile(z, x, y) {
  const style = await fetchJson(server.mapStyleUrl);
  const {tiles} = await fetchJson(style.sources.openmaptiles.url);
  return sendRequest(tiles[0].replace('{z}/{x}/{y}', `${z}/${x}/${y}`));
}

test('every illustration renders', async () => {
  expect(server.dataset.photos.size).toBeGreaterThan(60);
  for (const photo of server.dataset.photos.values()) {
    expect(await sharp(await photo.renderJpeg(40)).metadata()).toMatchObject({
      width: 40,
      height: 25,
    });
  }
});

test('titles are unique within a language', () => {
  const keys = server.dataset.places.map(({lang, title}) => `${lang}:${title}`);
  expect(new Set(keys).size).toBe(keys.length);
});

test.each([
  [0, 0, 0, ['boundary', 'place', 'water']],
  [10, 163, 395, ['landcover', 'place', 'transportation', 'water']],
  [
    14,
    2619,
    6333,
    [
      'building',
      'landcover',
      'landuse',
      'place',
      'transportation',
      'transportation_name',
      'water',
    ],
  ],
])('tile %i/%i/%i has OpenMapTiles layers', async (z, x, y, expectedLayers) => {
  const {body} = await requestTile(z, x, y);
  expect(Object.keys(new VectorTile(new Pbf(body)).layers)).toEqual(
    expect.arrayContaining(expectedLayers),
  );
});

test.each([
  [6, 0, 0],
  [14, 2620, 6333],
  [15, 5238, 12666],
  [1, 2, 0],
])('tile %i/%i/%i is outside the coverage', async (z, x, y) => {
  expect(await requestTile(z, x, y)).toMatchObject({status: 404});
});

test.each([
  ['Noto Sans Regular', 200],
  ['Unknown Font', 404],
])('glyphs of %s have status %i', async (font, status) => {
  const {glyphs} = await fetchJson(server.mapStyleUrl);
  const url = glyphs.replace('{fontstack}', font).replace('{range}', '0-255');
  expect(await sendRequest(url)).toMatchObject({status});
});
