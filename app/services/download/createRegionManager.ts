import {requeueJob} from '../../domain/region/transitions';
import {combineSubscriptions} from '../combineSubscriptions';
import type {Unsubscribe} from '../platform/device';
import {createRegionRecords} from '../storage/regionRecords';
import type {RegionDependencies} from './context';
import {createJobScheduler, type JobConditions} from './createJobScheduler';
import {createRegionCommands} from './createRegionCommands';
import {createRegionRegistry} from './createRegionRegistry';
import {loadRegions} from './loadRegions';
import {getUsedBytes} from './measureStorage';
import {tryReconcileStorage} from './reconcileStorage';
import type {RegionManager} from './types';

export function createRegionManager(
  dependencies: RegionDependencies,
): RegionManager {
  const {services, placeStore} = dependencies;
  const {network, lifecycle} = services;
  const records = createRegionRecords(services.files);
  const registry = createRegionRegistry(records);
  const context = {...dependencies, registry};
  const scheduler = createJobScheduler(context);
  let unsubscribe: Unsubscribe | undefined;

  function repairInBackground(): void {
    void scheduler.runExclusively(() => tryReconcileStorage(context));
  }

  /** Any change of network or of foreground state may have ended a connection failure. */
  function applyConditions(changes: Partial<JobConditions>): void {
    registry
      .getRegions()
      .filter(region => region.failure?.cause === 'connection')
      .forEach(region => registry.show(requeueJob(region)));
    scheduler.setConditions(changes);
  }

  return {
    ...createRegionCommands(context, scheduler),
    async start() {
      await loadRegions(context, records);
      applyConditions(await network.getState());
      repairInBackground();
      unsubscribe = combineSubscriptions(
        network.subscribe(applyConditions),
        lifecycle.subscribe(isForeground => applyConditions({isForeground})),
        placeStore.subscribeToDamage(repairInBackground),
      );
      scheduler.setConditions({
        isEnabled: true,
        isForeground: lifecycle.isForeground(),
      });
    },
    async stop() {
      unsubscribe?.();
      scheduler.setConditions({isEnabled: false});
      await scheduler.waitUntilIdle();
    },
    waitUntilIdle: scheduler.waitUntilIdle,
    getRegions: registry.getRegions,
    getProblems: registry.getProblems,
    dismissProblems: registry.clearProblems,
    subscribe: registry.subscribe,
    getUsedBytes: () => getUsedBytes(services),
  };
}
