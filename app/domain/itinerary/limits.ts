export const MIN_STOP_COUNT = 2;
export const MAX_STOP_COUNT = 25;
export const MAX_NAME_LENGTH = 80;

export const DEFAULT_DWELL_MINUTES = 20;
export const DWELL_MINUTES_RANGE = {min: 5, max: 240, step: 5} as const;

export const DEFAULT_AVAILABLE_MINUTES = 180;
export const AVAILABLE_MINUTES_RANGE = {min: 30, max: 960, step: 30} as const;

/** A longer leg is timed like any other, but is reported as too far to walk. */
export const MAX_WALKABLE_LEG_M = 15_000;
