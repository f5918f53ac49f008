/** The ratio of the distance along streets to the straight-line distance. */
const DETOUR_FACTOR = 1.3;
const WALKING_SPEED_M_PER_MINUTE = 4500 / 60;

export function getWalkingDistanceM(straightDistanceM: number): number {
  return straightDistanceM * DETOUR_FACTOR;
}

/** Returns whole minutes, so that the legs that a user sees add up to the total. */
export function getWalkingMinutes(straightDistanceM: number): number {
  return Math.round(
    getWalkingDistanceM(straightDistanceM) / WALKING_SPEED_M_PER_MINUTE,
  );
}

/** Returns the straight-line distance that a walk of `minutes` covers. */
export function getReachM(minutes: number): number {
  return (minutes * WALKING_SPEED_M_PER_MINUTE) / DETOUR_FACTOR;
}
