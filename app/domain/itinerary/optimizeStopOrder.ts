import type {Coordinate} from '../geo/types';
import {createSeededRandom} from '../random';
import {
  applyTwoOpt,
  buildNearestNeighbourPath,
  createDistanceMatrix,
  getPathLength,
  swapAdjacentSegments,
} from './pathSearch';

const PERTURBATION_ROUND_COUNT = 200;
const PERTURBATION_SEED = 1;

/**
 * Returns the indexes of `stops` in the order of a short walk from `start`,
 * and on to `end` if it is given.
 *
 * The first stage is nearest-neighbour followed by 2-opt. Iterated local search
 * then perturbs the best path, applies 2-opt again and keeps any improvement.
 * The result is deterministic and never longer than that of the first stage.
 */
export function optimizeStopOrder(
  start: Coordinate,
  stops: readonly Coordinate[],
  end?: Coordinate,
): number[] {
  if (stops.length < 2) {
    return stops.map((_, index) => index);
  }
  const distances = createDistanceMatrix(start, stops, end);
  const getRandom = createSeededRandom(PERTURBATION_SEED);
  let bestPath = applyTwoOpt(buildNearestNeighbourPath(distances), distances);
  let bestLength = getPathLength(bestPath, distances);
  for (let round = 0; round < PERTURBATION_ROUND_COUNT; round++) {
    const path = applyTwoOpt(
      swapAdjacentSegments(bestPath, getRandom),
      distances,
    );
    const length = getPathLength(path, distances);
    if (length < bestLength) {
      bestPath = path;
      bestLength = length;
    }
  }
  return bestPath.slice(1, -1).map(node => node - 1);
}
