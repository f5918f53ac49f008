import {lruMemoize} from '@reduxjs/toolkit';
import {useSyncExternalStore} from 'react';
import {shallowEqual} from 'react-redux';

import type {Region} from '../../domain/region/types';
import {useRuntime} from '../../providers/hooks';

type RegionSelector<Value> = (regions: readonly Region[]) => Value;

/** Re-renders only when the result of `select` changes identity. */
export function useRegionSelector<Value>(select: RegionSelector<Value>): Value {
  const {regions} = useRuntime();
  return useSyncExternalStore(regions.subscribe, () =>
    select(regions.getRegions()),
  );
}

export function useRegion(regionId: string | undefined): Region | undefined {
  return useRegionSelector(regions => regions.find(({id}) => id === regionId));
}

/** Keeps the identity of the selected list while its items are unchanged. */
function createListSelector<Item>(
  select: RegionSelector<Item[]>,
): RegionSelector<Item[]> {
  return lruMemoize(select, {resultEqualityCheck: shallowEqual});
}

/** Newest first. */
export const selectRegionIds = createListSelector(regions =>
  regions.map(({id}) => id).reverse(),
);

export const selectRegionsAwaitingConsent = createListSelector(regions =>
  regions.filter(({waitingFor}) => waitingFor === 'cellularConsent'),
);

/** Keeps its identity during download progress. */
export const selectRegionAreas = lruMemoize(
  (regions: readonly Region[]) =>
    regions.map(({id, name, bbox}) => ({id, name, bbox})),
  {
    resultEqualityCheck: (previous, next) =>
      previous.length === next.length &&
      previous.every((area, index) => shallowEqual(area, next[index])),
  },
);
