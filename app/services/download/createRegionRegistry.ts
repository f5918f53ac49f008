import type {Region} from '../../domain/region/types';
import {createEmitter} from '../createEmitter';
import {createSerialQueue} from '../createSerialQueue';
import type {Unsubscribe} from '../platform/device';
import type {RegionRecords} from '../storage/regionRecords';
import type {StorageProblem} from './types';

/** Must be pure. Returning its argument means no change. */
export type RegionChange = (region: Region) => Region;

/** The region list in memory, kept in step with its records. Changes to an unknown id do nothing. */
export interface RegionRegistry {
  /** False while a record may exist that is not listed. No data counts as unused then. */
  isComplete: boolean;
  getRegions(): readonly Region[];
  getRegion(regionId: string): Region | undefined;
  /** Lists `region` without saving it. */
  show(region: Region): void;
  add(region: Region): Promise<void>;
  /** Saves first, so a rejection leaves the region as it was. */
  change(regionId: string, getChanged: RegionChange): Promise<void>;
  /** Applies the change even if the disk is too full to save it. */
  forceChange(regionId: string, getChanged: RegionChange): Promise<void>;
  remove(regionId: string): Promise<void>;
  waitForWrites(): Promise<void>;
  getProblems(): readonly StorageProblem[];
  reportProblem(problem: StorageProblem): void;
  clearProblems(): void;
  subscribe(listener: () => void): Unsubscribe;
}

export function createRegionRegistry(records: RegionRecords): RegionRegistry {
  const changes = createEmitter();
  const enqueue = createSerialQueue();
  let regions: readonly Region[] = [];
  let problems: readonly StorageProblem[] = [];

  function getRegion(regionId: string): Region | undefined {
    return regions.find(region => region.id === regionId);
  }

  function showRegion(region: Region): void {
    regions = getRegion(region.id)
      ? regions.map(other => (other.id === region.id ? region : other))
      : [...regions, region];
    changes.emit();
  }

  function applyChange(
    regionId: string,
    getChanged: RegionChange,
    saveRegion: (region: Region) => Promise<void>,
  ): Promise<void> {
    return enqueue(async () => {
      const region = getRegion(regionId);
      const changed = region && getChanged(region);
      if (changed && changed !== region) {
        await saveRegion(changed);
        // Applied again, because `show` may have replaced the region during the write.
        showRegion(getChanged(getRegion(regionId) ?? region));
      }
    });
  }

  return {
    isComplete: false,
    getRegions: () => regions,
    getRegion,
    show: showRegion,
    add: region =>
      enqueue(async () => {
        await records.write(region);
        showRegion(region);
      }),
    change: (regionId, getChanged) =>
      applyChange(regionId, getChanged, records.write),
    forceChange: (regionId, getChanged) =>
      applyChange(regionId, getChanged, region =>
        records.write(region).catch(() => undefined),
      ),
    remove: regionId =>
      enqueue(async () => {
        if (getRegion(regionId)) {
          await records.remove(regionId);
          regions = regions.filter(region => region.id !== regionId);
          changes.emit();
        }
      }),
    waitForWrites: () => enqueue(async () => undefined),
    getProblems: () => problems,
    reportProblem(problem) {
      if (!problems.includes(problem)) {
        problems = [...problems, problem];
        changes.emit();
      }
    },
    clearProblems() {
      problems = [];
      changes.emit();
    },
    subscribe: changes.subscribe,
  };
}
