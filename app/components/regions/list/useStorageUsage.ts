import {useIsFocused} from '@react-navigation/native';
import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {Region} from '../../../domain/region/types';
import {useRuntime} from '../../../providers/hooks';
import {useRegionSelector} from '../regionSelectors';

export const STORAGE_USAGE_KEY = 'storageUsage';
const DOWNLOAD_REFETCH_INTERVAL_MS = 10_000;

interface StorageUsage {
  usedBytes: number;
  /** Null if the OS does not report it. */
  freeBytes: number | null;
}

/** Changes when a job starts, ends or enters another phase. */
function selectJobStages(regions: readonly Region[]): string {
  return regions.map(({state, job}) => `${state}:${job?.phase}`).join();
}

function selectIsJobRunning(regions: readonly Region[]): boolean {
  return regions.some(({state}) => ['downloading', 'updating'].includes(state));
}

/** Measuring lists every stored file, so it runs only while the screen is focused. */
export function useStorageUsage(): UseQueryResult<StorageUsage> {
  const {regions, services} = useRuntime();
  const jobStages = useRegionSelector(selectJobStages);
  const isJobRunning = useRegionSelector(selectIsJobRunning);
  return useQuery({
    queryKey: [STORAGE_USAGE_KEY, jobStages],
    queryFn: async () => ({
      usedBytes: await regions.getUsedBytes(),
      freeBytes: await services.device.getFreeBytes(),
    }),
    enabled: useIsFocused(),
    refetchInterval: isJobRunning && DOWNLOAD_REFETCH_INTERVAL_MS,
    placeholderData: keepPreviousData,
    staleTime: 0,
    gcTime: 0,
  });
}
