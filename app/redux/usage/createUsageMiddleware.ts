import type {Middleware} from '@reduxjs/toolkit';

import {postUsageEvent} from '../../services/api/usage/postUsageEvent';
import type {Services} from '../../services/Services';
import {selectIsOnline} from '../deviceSlice';
import type {RootState} from '../store';
import {getUsageEvents} from './getUsageEvents';
import {sessionStarted} from './usageActions';

function canReport(state: RootState): boolean {
  return state.settings.analyticsEnabled && selectIsOnline(state);
}

/** The only sender of usage events. Switching them on or off is itself not reported. */
export function createUsageMiddleware(
  services: Services,
): Middleware<object, RootState> {
  return ({getState}) => {
    let hasSessionStarted = false;
    let reportedState = getState();
    return next => action => {
      hasSessionStarted ||= sessionStarted.match(action);
      const result = next(action);
      // Not the state before `next`: a subscriber's nested dispatch may have reported this change.
      const previousState = reportedState;
      reportedState = getState();
      if (
        hasSessionStarted &&
        canReport(previousState) &&
        canReport(reportedState)
      ) {
        for (const event of getUsageEvents(
          action,
          previousState,
          reportedState,
        )) {
          void postUsageEvent(services, event);
        }
      }
      return result;
    };
  };
}
