import {JOB_PHASES, type JobPhase} from './types';

/** The progress at which each phase starts and ends. 1 is reserved for a finished job. */
const PROGRESS_RANGES: Record<JobPhase, [start: number, end: number]> = {
  map: [0, 0.12],
  places: [0.12, 0.18],
  languages: [0.18, 0.21],
  changes: [0.21, 0.24],
  summaries: [0.24, 0.5],
  credits: [0.5, 0.54],
  photos: [0.54, 0.99],
};

/** `fraction` is the completed share of `phase`. */
export function getJobProgress(phase: JobPhase, fraction: number): number {
  const [start, end] = PROGRESS_RANGES[phase];
  return start + (end - start) * Math.max(0, Math.min(1, fraction));
}

export function isEarlierPhase(phase: JobPhase, other: JobPhase): boolean {
  return JOB_PHASES.indexOf(phase) < JOB_PHASES.indexOf(other);
}
