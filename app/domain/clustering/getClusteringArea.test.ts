import {VIEWPORT} from '../../../test/fixtures/mapPlaces';
import {getClusteringArea} from './getClusteringArea';

test('is unchanged by a short pan and by noise in the zoom', () => {
  const center = {lat: 48.10001, lon: 11.50001};

  expect(
    getClusteringArea({...VIEWPORT, center, zoom: VIEWPORT.zoom - 1e-7}),
  ).toEqual(getClusteringArea(VIEWPORT));
});

test('crosses the antimeridian with the viewport', () => {
  const center = {lat: -16.8, lon: 179.999};

  const [minLon, , maxLon] = getClusteringArea({...VIEWPORT, center});

  expect([Math.round(minLon), Math.round(maxLon)]).toEqual([180, -180]);
});

test('covers every longitude in a world view', () => {
  const [minLon, , maxLon] = getClusteringArea({...VIEWPORT, zoom: 0});

  expect([minLon, maxLon]).toEqual([-180, 180]);
});
