import {getTile, getTileUrl, listTiles} from './tiles';

test('getTileUrl names the tile under a coordinate', () => {
  const tile = getTile({lat: 41.8986, lon: 12.4769}, 14);
  expect(getTileUrl('/{z}/{x}/{y}.pbf', tile)).toBe('/14/8759/6088.pbf');
});

test('listTiles covers both sides of the antimeridian', () => {
  expect(listTiles([179, 1, -179, 2], 2)).toEqual([
    {zoom: 2, x: 3, y: 1},
    {zoom: 2, x: 0, y: 1},
  ]);
});
