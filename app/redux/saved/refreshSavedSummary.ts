import {differenceInDays} from 'date-fns/differenceInDays';

import type {PlaceEntry} from '../../domain/place/types';
import {selectIsOnline} from '../deviceSlice';
import type {AppThunk} from '../store';

const MAX_SUMMARY_AGE_DAYS = 30;

/**
 * Updates the summary in the user's copy of `entry`, if there is one: from a
 * region that stores the place, else from Wikipedia once the copy is old.
 */
export function refreshSavedSummary(
  entry: PlaceEntry,
): AppThunk<Promise<void>> {
  return async (_dispatch, getState, runtime) => {
    const {userData, storedPlaces, onlinePlaces, services} = runtime;
    const copy = await userData.getPlace(entry);
    if (copy === null) {
      return;
    }
    const ageDays = differenceInDays(
      services.clock.getTimeMs(),
      copy.fetchedAt,
    );
    const needsRequest =
      ageDays >= MAX_SUMMARY_AGE_DAYS && selectIsOnline(getState());
    const place =
      (await storedPlaces.getPlace(entry)) ??
      (needsRequest ? await onlinePlaces.fetchPlace(entry, {}) : null);
    if (place) {
      await userData.updateSummary(place);
    }
  };
}
