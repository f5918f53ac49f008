import {getJobProgress, isEarlierPhase} from '../../../domain/region/progress';
import {changeJob} from '../../../domain/region/transitions';
import type {JobPhase, Region} from '../../../domain/region/types';
import type {RegionContext} from '../context';
import type {PhaseProgress} from './JobContext';
import {isDiskNearlyFull, JobError} from './jobFailure';

/** Within a phase, subscribers hear of progress when it passes either limit. */
const MIN_REPORT_INTERVAL_MS = 1000;
const MIN_PROGRESS_STEP = 0.01;
/** A rate measured over less time is too noisy to show. */
const MIN_RATE_SAMPLE_MS = 3000;

interface Sample {
  phase: JobPhase;
  timeMs: number;
  completedCount: number;
  progress: number;
}

function getTimeLeftMs(
  first: Sample,
  latest: Sample,
  totalCount: number | null,
): number | null {
  const elapsedMs = latest.timeMs - first.timeMs;
  const measuredCount = latest.completedCount - first.completedCount;
  if (
    totalCount === null ||
    measuredCount <= 0 ||
    elapsedMs < MIN_RATE_SAMPLE_MS
  ) {
    return null;
  }
  const remainingCount = Math.max(0, totalCount - latest.completedCount);
  return Math.round((remainingCount * elapsedMs) / measuredCount);
}

function isReportDue(reported: Sample | null, latest: Sample): boolean {
  return (
    reported?.phase !== latest.phase ||
    latest.timeMs - reported.timeMs >= MIN_REPORT_INTERVAL_MS ||
    latest.progress - reported.progress >= MIN_PROGRESS_STEP
  );
}

export function createProgressReporter(
  {registry, services: {clock, device}}: RegionContext,
  {id: regionId, job}: Region,
): (progress: PhaseProgress) => Promise<void> {
  let firstSample: Sample | null = null;
  let reportedSample: Sample | null = null;

  return async ({phase, completedCount, totalCount, fraction}) => {
    // A resumed job passes through the phases that it has finished.
    if (job !== null && isEarlierPhase(phase, job.phase)) {
      return;
    }
    const progress = getJobProgress(
      phase,
      fraction ?? (totalCount ? completedCount / totalCount : 0),
    );
    const sample = {phase, completedCount, progress, timeMs: clock.getTimeMs()};
    if (firstSample?.phase !== phase) {
      firstSample = sample;
    }
    if (!isReportDue(reportedSample, sample)) {
      return;
    }
    reportedSample = sample;
    const timeLeftMs = getTimeLeftMs(firstSample, sample, totalCount);
    if (await isDiskNearlyFull(device)) {
      throw new JobError('notEnoughSpace', 'Free space is below the reserve');
    }
    await registry.change(regionId, region => ({
      ...changeJob(region, {phase, completedCount, totalCount, timeLeftMs}),
      progress: Math.max(region.progress, progress),
    }));
  };
}
