import type {Place, PlaceEntry} from '../domain/place/types';
import {selectIsOnline} from './deviceSlice';
import type {AppThunk} from './store';

export type PlaceResult =
  {status: 'loaded'; place: Place} | {status: 'offline' | 'deleted'};

/** Prefers the device's copies to Wikipedia. Rejects if the request fails. */
export function loadPlace(
  entry: PlaceEntry,
  signal?: AbortSignal,
): AppThunk<Promise<PlaceResult>> {
  return async (_dispatch, getState, runtime) => {
    const localPlace =
      (await runtime.storedPlaces.getPlace(entry)) ??
      (await runtime.userData.getPlace(entry));
    if (localPlace) {
      return {status: 'loaded', place: localPlace};
    }
    if (!selectIsOnline(getState())) {
      return {status: 'offline'};
    }
    const place = await runtime.onlinePlaces.fetchPlace(entry, {signal});
    return place ? {status: 'loaded', place} : {status: 'deleted'};
  };
}
