import {startApi} from '../../../test/api/startApi';
import {createMapSourceStore} from './createMapSourceStore';

const STYLE = {
  glyphs: 'https://maps.example/{fontstack}/{range}.pbf',
  sources: {
    relief: {type: 'raster', tiles: ['https://maps.example/{z}/{x}/{y}.png']},
    streets: {
      type: 'vector',
      tiles: ['https://maps.example/{z}/{x}/{y}.pbf'],
      attribution: '<a href="https://maps.example">&copy; OpenStreetMap</a>',
    },
  },
  layers: [
    {layout: {'text-font': ['Sans Italic']}},
    {layout: {'text-font': ['literal', ['Sans Bold']]}},
    {layout: {'text-font': ['Sans Regular']}},
  ],
};

async function startStore(style?: object) {
  const api = await startApi();
  if (style) {
    api.failRequests({type: 'response', body: JSON.stringify(style)});
  }
  return {...api, store: createMapSourceStore(api.fake.services)};
}

test('reads the tile template from the TileJSON', async () => {
  const {store} = await startStore();
  expect(await store.fetchSource()).toMatchObject({
    tileTemplate: expect.stringContaining('{z}/{x}/{y}'),
    maxZoom: 14,
  });
});

test('reads an inline source, its upright fonts and its attribution', async () => {
  const {store} = await startStore(STYLE);
  expect(await store.fetchSource()).toEqual({
    tileTemplate: STYLE.sources.streets.tiles[0],
    maxZoom: 14,
    glyphsUrl: STYLE.glyphs,
    fontStacks: {regular: ['Sans Regular'], bold: ['Sans Bold']},
    attribution: '© OpenStreetMap',
  });
});

test('uses the regular font if the style has no bold one', async () => {
  const {store} = await startStore({...STYLE, layers: STYLE.layers.slice(2)});
  expect((await store.fetchSource()).fontStacks.bold).toEqual(['Sans Regular']);
});

test('rejects a style without a vector source', async () => {
  const {store} = await startStore({...STYLE, sources: {}});
  await expect(store.fetchSource()).rejects.toThrow('no vector source');
});

test('has no stored source before the first fetch', async () => {
  const {store} = await startStore();
  expect(await store.loadStoredSource()).toBeNull();
});

test('keeps the source across a restart', async () => {
  const {fake, store} = await startStore();
  const source = await store.fetchSource();
  const restartedStore = createMapSourceStore(fake.restart().services);
  expect(await restartedStore.loadStoredSource()).toEqual(source);
});

test('does not rewrite an unchanged source', async () => {
  const {fake, store} = await startStore();
  await store.fetchSource();
  fake.disk.bytesWritten = 0;
  await store.fetchSource();
  expect(fake.disk.bytesWritten).toBe(0);
});
