import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';

import {getPlaceKey} from '../../domain/place/identity';
import type {Place, PlaceEntry} from '../../domain/place/types';
import {useIsSlow} from '../../providers/useIsSlow';
import {selectIsOnline} from '../../redux/deviceSlice';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {loadPlace} from '../../redux/loadPlace';
import {refreshSavedSummary} from '../../redux/saved/refreshSavedSummary';

export type PlaceDetails =
  | {status: 'loading' | 'slow' | 'offline' | 'deleted'}
  | {status: 'failed'; retry(): void}
  | {status: 'loaded'; place: Place};

export function usePlaceDetails(entry: PlaceEntry): PlaceDetails {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const query = useQuery({
    queryKey: ['place', getPlaceKey(entry)],
    queryFn: ({signal}) => dispatch(loadPlace(entry, signal)),
    // A region update can change the stored copy between two openings.
    staleTime: 0,
  });
  const isSlow = useIsSlow(getPlaceKey(entry), query.isFetching);

  useEffect(() => {
    // The saved summary stays readable after a failure, and the next opening tries again.
    dispatch(refreshSavedSummary(entry)).catch(() => undefined);
  }, [dispatch, entry]);

  if (query.data) {
    return {status: 'loaded', place: query.data};
  }
  if (query.data === null) {
    return {status: 'deleted'};
  }
  if (query.isFetching) {
    return {status: isSlow ? 'slow' : 'loading'};
  }
  return isOnline
    ? {status: 'failed', retry: () => query.refetch()}
    : {status: 'offline'};
}
