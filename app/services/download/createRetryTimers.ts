import type {Region} from '../../domain/region/types';
import type {Clock, Unsubscribe} from '../platform/device';

/** One delay per consecutive failure at the same progress. */
const RETRY_DELAYS_MS = [120_000, 300_000, 900_000];

/** Retries jobs after an outage that causes no network event, such as that of a router's uplink. */
interface RetryTimers {
  /** Call it once after each run of the job of `region`. */
  schedule(region: Region): void;
  /** Cancels each timer whose region is absent from `regions` or no longer has its failure. */
  cancelObsolete(regions: readonly Region[]): void;
  hasPendingRetry(): boolean;
}

function hasTransientFailure({failure}: Region): boolean {
  return failure?.cause === 'connection' || failure?.cause === 'wikipedia';
}

export function createRetryTimers(
  clock: Clock,
  onRetryDue: (regionId: string) => void,
): RetryTimers {
  const timersByRegionId = new Map<string, Unsubscribe>();
  const failureCounts = new Map<string, number>();

  return {
    schedule(region) {
      if (!hasTransientFailure(region)) {
        return;
      }
      const progressKey = `${region.job?.id}:${region.progress}`;
      const failureCount = failureCounts.get(progressKey) ?? 0;
      failureCounts.set(progressKey, failureCount + 1);
      if (failureCount < RETRY_DELAYS_MS.length) {
        const cancelTimer = clock.startTimer(
          () => onRetryDue(region.id),
          RETRY_DELAYS_MS[failureCount],
        );
        timersByRegionId.set(region.id, cancelTimer);
      }
    },
    cancelObsolete(regions) {
      const failedRegions = regions.filter(hasTransientFailure);
      timersByRegionId.forEach((cancelTimer, regionId) => {
        if (!failedRegions.some(({id}) => id === regionId)) {
          cancelTimer();
          timersByRegionId.delete(regionId);
        }
      });
    },
    hasPendingRetry: () => timersByRegionId.size > 0,
  };
}
