import {useQuery} from '@tanstack/react-query';

import {getPlaceKey} from '../../domain/place/identity';
import type {Place, PlaceEntry} from '../../domain/place/types';
import {selectIsOnline} from '../../redux/deviceSlice';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {loadPlace} from '../../redux/loadPlace';

export type PlaceDetails =
  | {status: 'loading' | 'offline' | 'deleted'}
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
  if (query.data) {
    return {status: 'loaded', place: query.data};
  }
  if (query.data === null) {
    return {status: 'deleted'};
  }
  if (query.isFetching) {
    return {status: 'loading'};
  }
  return isOnline
    ? {status: 'failed', retry: () => query.refetch()}
    : {status: 'offline'};
}
