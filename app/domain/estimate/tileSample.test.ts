import {listTiles} from '../geo/tiles';
import {sumWeighted} from './sampling';
import {drawTileSample} from './tileSample';

const BBOX = [12, 41.7, 12.6, 42.1];

test('the weights of a sample add up to the tile count of the pack', () => {
  const tiles = Array.from({length: 15}, (_, zoom) => listTiles(BBOX, zoom));
  const sample = drawTileSample(BBOX, 14, [{lat: 41.9, lon: 12.5}]);
  expect(sumWeighted(sample)).toBeCloseTo(tiles.flat().length);
});

test('the only tile with places is sampled, and stands only for itself', () => {
  const [tile] = listTiles([12.5, 41.9, 12.5, 41.9], 14);
  expect(drawTileSample(BBOX, 14, [{lat: 41.9, lon: 12.5}])).toContainEqual({
    item: expect.objectContaining(tile),
    weight: 1,
  });
});
