import {useQuery} from '@tanstack/react-query';

import {useRuntime} from '../../providers/hooks';
import {selectIsOnline} from '../../redux/deviceSlice';
import {useAppSelector} from '../../redux/hooks';
import type {MapSource} from '../../services/mapSource/types';

const REFETCH_INTERVAL_MS = 30_000;

/** Returns the provider's current source, else the stored one, else null. */
export function useMapSource(): MapSource | null {
  const {mapSource} = useRuntime();
  const isOnline = useAppSelector(selectIsOnline);
  const {data: storedSource} = useQuery({
    queryKey: ['mapSource', 'stored'],
    queryFn: () => mapSource.loadStoredSource(),
    gcTime: Infinity,
  });
  const {data: currentSource} = useQuery({
    queryKey: ['mapSource', 'current'],
    queryFn: ({signal}) => mapSource.fetchSource(signal),
    enabled: isOnline,
    gcTime: Infinity,
    refetchInterval: ({state}) =>
      state.status === 'error' && REFETCH_INTERVAL_MS,
  });
  return currentSource ?? storedSource ?? null;
}
