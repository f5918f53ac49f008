import {MAX_STOP_COUNT} from './limits';
import type {DistanceMatrix, Path} from './pathSearch';

export interface Tour {
  path: Path;
  remainingMinutes: number;
  /** The sum of the inserted candidates' values. */
  value: number;
}

export interface Candidate {
  node: number;
  dwellMin: number;
  value: number;
}

interface Insertion {
  candidate: Candidate;
  index: number;
  addedMinutes: number;
}

function findCheapestInsertion(
  path: Path,
  candidate: Candidate,
  walkingMinutes: DistanceMatrix,
): Insertion {
  const row = walkingMinutes[candidate.node];
  let bestIndex = 1;
  let bestDetour = Infinity;
  for (let index = 1; index < path.length; index++) {
    const before = path[index - 1];
    const after = path[index];
    const detour = row[before] + row[after] - walkingMinutes[before][after];
    if (detour < bestDetour) {
      bestIndex = index;
      bestDetour = detour;
    }
  }
  return {
    candidate,
    index: bestIndex,
    addedMinutes: bestDetour + candidate.dwellMin,
  };
}

function getValuePerMinute({candidate, addedMinutes}: Insertion): number {
  return candidate.value / addedMinutes;
}

/**
 * Inserts the candidate with the best value per added minute until none fits.
 * The nodes of `initialTour` keep their relative order.
 */
export function insertCandidates(
  initialTour: Tour,
  candidates: readonly Candidate[],
  walkingMinutes: DistanceMatrix,
): Tour {
  const tour = {...initialTour, path: [...initialTour.path]};
  let remaining = candidates.filter(({node}) => !tour.path.includes(node));
  while (tour.path.length - 2 < MAX_STOP_COUNT) {
    const insertions = remaining
      .map(candidate =>
        findCheapestInsertion(tour.path, candidate, walkingMinutes),
      )
      .filter(({addedMinutes}) => addedMinutes <= tour.remainingMinutes);
    if (insertions.length === 0) {
      break;
    }
    const best = insertions.reduce((a, b) =>
      getValuePerMinute(b) > getValuePerMinute(a) ? b : a,
    );
    tour.path.splice(best.index, 0, best.candidate.node);
    tour.remainingMinutes -= best.addedMinutes;
    tour.value += best.candidate.value;
    remaining = remaining.filter(candidate => candidate !== best.candidate);
  }
  return tour;
}
