import {getCircleBoundingBox} from '../geo/boundingBox';
import {getDistanceM} from '../geo/sphere';
import type {BoundingBox, Coordinate} from '../geo/types';

const MIN_RADIUS_M = 1500;
const DEFAULT_RADIUS_M = 4000;
/** The rest are taken to be outlying villages and sights. */
const COVERED_SHARE = 0.85;

/** Returns a square around `center` that holds most of the surrounding `places`. */
export function getCityArea(
  center: Coordinate,
  places: readonly Coordinate[],
): BoundingBox {
  const distancesM = places
    .map(place => getDistanceM(center, place))
    .sort((first, second) => first - second);
  const radiusM =
    distancesM[Math.floor(distancesM.length * COVERED_SHARE)] ??
    DEFAULT_RADIUS_M;
  return getCircleBoundingBox({
    center,
    radiusM: Math.max(MIN_RADIUS_M, radiusM),
  });
}
