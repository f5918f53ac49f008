import type {Coordinate} from '../../domain/geo/types';
import type {Walk} from '../../domain/itinerary/types';
import {
  createWalk,
  leaveNextStop,
  retimeWalk,
} from '../../domain/itinerary/walk';
import {selectPosition} from '../deviceSlice';
import {selectWalk, updateRouteDocument} from '../routeSlice';
import type {AppThunk} from '../store';
import {selectPlan} from './selectors';

function editWalk(
  getWalk: (walk: Walk, position: Coordinate | null, nowMs: number) => Walk,
): AppThunk {
  return (dispatch, getState, {services}) => {
    const walk = selectWalk(getState());
    if (walk !== null) {
      const position = selectPosition(getState());
      dispatch(setWalk(getWalk(walk, position, services.clock.getTimeMs())));
    }
  };
}

export function setWalk(walk: Walk | null): AppThunk {
  return updateRouteDocument({walk});
}

export function startWalk(): AppThunk {
  return (dispatch, getState, {services}) => {
    const plan = selectPlan(getState());
    const position = selectPosition(getState());
    dispatch(
      setWalk(plan && createWalk(plan, position, services.clock.getTimeMs())),
    );
  };
}

export function visitNextStop(): AppThunk {
  return editWalk(walk => leaveNextStop(walk, 'visited'));
}

/** Also re-times the remaining stops. */
export function skipNextStop(): AppThunk {
  return editWalk((walk, position, nowMs) =>
    retimeWalk(leaveNextStop(walk, 'skipped'), position, nowMs),
  );
}

export function retimeRemainingStops(): AppThunk {
  return editWalk(retimeWalk);
}
