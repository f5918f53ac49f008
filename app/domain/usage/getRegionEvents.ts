import type {Region, RegionState} from '../region/types';
import type {UsageEvent} from './usageEvent';

const STATE_EVENTS: Partial<Record<RegionState, UsageEvent>> = {
  ready: {name: 'region_downloaded'},
  failed: {name: 'region_failed'},
  cancelled: {name: 'region_cancelled'},
};

function getChangeEvent(
  previous: Region | undefined,
  next: Region,
): UsageEvent | undefined {
  if (!previous) {
    return {name: 'region_added'};
  }
  if (previous.state !== next.state) {
    // An update also ends in `ready`, whether it succeeds or not.
    return previous.state === 'updating' ? undefined : STATE_EVENTS[next.state];
  }
  const isTranslated =
    previous.translateState === 'running' && next.translateState === 'done';
  return isTranslated ? {name: 'translation_finished'} : undefined;
}

export function getRegionEvents(
  previousRegions: readonly Region[],
  nextRegions: readonly Region[],
): UsageEvent[] {
  const changes = nextRegions.flatMap(
    next =>
      getChangeEvent(
        previousRegions.find(({id}) => id === next.id),
        next,
      ) ?? [],
  );
  const deletions = previousRegions
    .filter(previous => !nextRegions.some(({id}) => id === previous.id))
    .map((): UsageEvent => ({name: 'region_deleted'}));
  return [...changes, ...deletions];
}
