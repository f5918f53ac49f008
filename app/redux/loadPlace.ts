import type {Place, PlaceEntry} from '../domain/place/types';
import {selectIsOnline} from './deviceSlice';
import type {AppThunk} from './store';

/**
 * Prefers the device's copies to Wikipedia. Resolves to null if the article was
 * deleted; rejects if there is no copy and Wikipedia is unreachable.
 */
export function loadPlace(
  entry: PlaceEntry,
  signal?: AbortSignal,
): AppThunk<Promise<Place | null>> {
  return async (_dispatch, getState, runtime) => {
    const localPlace =
      (await runtime.storedPlaces.getPlace(entry)) ??
      (await runtime.userData.getPlace(entry));
    if (localPlace) {
      return localPlace;
    }
    if (!selectIsOnline(getState())) {
      throw new Error(`Offline, and pageId ${entry.pageId} is not stored`);
    }
    return runtime.onlinePlaces.fetchPlace(entry, {signal});
  };
}
