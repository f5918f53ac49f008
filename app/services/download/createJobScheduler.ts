import {
  isActiveRegion,
  requeueJob,
  type ActiveRegion,
} from '../../domain/region/transitions';
import type {Region} from '../../domain/region/types';
import {createSerialQueue} from '../createSerialQueue';
import type {NetworkState} from '../platform/device';
import type {RegionContext} from './context';
import {createRetryTimers} from './createRetryTimers';
import {runJob} from './job/runJob';

export interface JobConditions extends NetworkState {
  /** False before `start` and after `stop`. */
  isEnabled: boolean;
  isForeground: boolean;
}

/** Lets one job or one exclusive task change the stored data at a time. */
export interface JobScheduler {
  setConditions(changes: Partial<JobConditions>): void;
  /** Starts or suspends a job to match the regions and the conditions. */
  updateSchedule(): void;
  /** Suspends the running job for the duration of `task`. */
  runExclusively(task: () => Promise<void>): Promise<void>;
  waitUntilIdle(): Promise<void>;
}

interface RunningJob {
  regionId: string;
  controller: AbortController;
  completion: Promise<void>;
}

function getWaitReason(
  {job}: ActiveRegion,
  {isConnected, isCellular}: NetworkState,
): Region['waitingFor'] {
  if (job.phase === 'photos' && job.skipsPhotos) {
    return null;
  }
  if (!isConnected) {
    return 'connection';
  }
  return isCellular && !job.allowsCellular ? 'cellularConsent' : null;
}

export function createJobScheduler(context: RegionContext): JobScheduler {
  const {registry, services} = context;
  const enqueue = createSerialQueue();
  const retryTimers = createRetryTimers(services.clock, retryJob);
  let conditions: JobConditions = {
    isEnabled: false,
    isForeground: true,
    isConnected: false,
    isCellular: false,
  };
  let runningJob: RunningJob | null = null;
  let exclusiveTaskCount = 0;

  function getActiveRegions(): ActiveRegion[] {
    return registry
      .getRegions()
      .filter(isActiveRegion)
      .sort((a, b) => Date.parse(a.job.queuedAt) - Date.parse(b.job.queuedAt));
  }

  function retryJob(regionId: string): void {
    const region = registry.getRegion(regionId);
    if (region?.job) {
      registry.show(requeueJob(region));
    }
    updateSchedule();
  }

  function startJob(region: ActiveRegion): void {
    // A suspended job that this one overtakes is queued again.
    getActiveRegions()
      .filter(({id, state}) => id !== region.id && state !== 'queued')
      .forEach(other => registry.show({...other, state: 'queued'}));
    const controller = new AbortController();
    const completion = runJob(context, region, controller.signal).then(() => {
      runningJob = null;
      retryTimers.schedule(registry.getRegion(region.id) ?? region);
      updateSchedule();
    });
    runningJob = {regionId: region.id, controller, completion};
  }

  function updateSchedule(): void {
    for (const region of getActiveRegions()) {
      const waitingFor = getWaitReason(region, conditions);
      if (waitingFor !== region.waitingFor) {
        registry.show({...region, waitingFor});
      }
    }
    // The OS freezes timers and requests in the background, so a job would only time out.
    const runnableRegions =
      conditions.isEnabled && conditions.isForeground
        ? getActiveRegions().filter(region => region.waitingFor === null)
        : [];
    if (runningJob === null) {
      if (runnableRegions.length > 0 && exclusiveTaskCount === 0) {
        startJob(runnableRegions[0]);
      }
    } else if (!runnableRegions.some(({id}) => id === runningJob?.regionId)) {
      runningJob.controller.abort();
    }
    retryTimers.cancelObsolete(
      conditions.isEnabled ? registry.getRegions() : [],
    );
    services.device.setKeepAwake(
      runnableRegions.length > 0 || retryTimers.hasPendingRetry(),
    );
  }

  return {
    setConditions(changes) {
      conditions = {...conditions, ...changes};
      updateSchedule();
    },
    updateSchedule,
    async runExclusively(task) {
      exclusiveTaskCount += 1;
      runningJob?.controller.abort();
      try {
        await enqueue(async () => {
          await runningJob?.completion;
          await task();
        });
      } finally {
        exclusiveTaskCount -= 1;
        updateSchedule();
      }
    },
    async waitUntilIdle() {
      do {
        await registry.waitForWrites();
        await enqueue(async () => undefined);
        await runningJob?.completion;
      } while (runningJob !== null || exclusiveTaskCount > 0);
    },
  };
}
