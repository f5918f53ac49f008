import {getBoundingBoxSize} from '../geo/boundingBox';
import {METRES_PER_DEGREE} from '../geo/sphere';
import {getCityArea} from './cityArea';

function getAreaHeightM(distancesM) {
  const places = distancesM.map(distanceM => ({
    lat: distanceM / METRES_PER_DEGREE,
    lon: 0,
  }));
  return getBoundingBoxSize(getCityArea({lat: 0, lon: 0}, places)).heightM;
}

test('the area leaves out a few outlying places', () => {
  expect(getAreaHeightM([9500, ...Array(9).fill(3000)])).toBeCloseTo(6000);
});

test('a village gets the minimum area', () => {
  expect(getAreaHeightM([0, 50])).toBeCloseTo(3000);
});
