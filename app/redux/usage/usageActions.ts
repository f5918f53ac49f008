import {createAction} from '@reduxjs/toolkit';

import {getRegionEvents} from '../../domain/usage/getRegionEvents';
import type {ScreenName, UsageEvent} from '../../domain/usage/usageEvent';
import type {Unsubscribe} from '../../services/platform/device';
import type {AppThunk} from '../store';

/** The stored data is loaded, so later changes of state are the user's. */
export const sessionStarted = createAction('usage/sessionStarted');
export const screenViewed = createAction<ScreenName>('usage/screenViewed');
export const regionEventOccurred = createAction<UsageEvent>(
  'usage/regionEventOccurred',
);

/** Run it last at start-up. Regions live outside the store, so it turns their changes into actions. */
export function startUsageEvents(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, {regions}) => {
    dispatch(sessionStarted());
    let currentRegions = regions.getRegions();
    return regions.subscribe(() => {
      const previousRegions = currentRegions;
      currentRegions = regions.getRegions();
      for (const event of getRegionEvents(previousRegions, currentRegions)) {
        dispatch(regionEventOccurred(event));
      }
    });
  };
}
