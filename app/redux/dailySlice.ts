import {
  createAction,
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import {type DailyPick, findPick, isPending} from '../domain/daily/dailyPick';
import {getPlaceIdentity} from '../domain/place/identity';
import {selectPermission} from './deviceSlice';
import {selectSeenIdentities} from './savedSlice';
import type {RootState} from './store';

interface DailyState {
  /** Mirrors the stored picks. */
  picks: readonly DailyPick[];
  /** The local date at the start of the last synchronization. */
  today: string | null;
  syncStatus: 'running' | 'done' | 'failed';
  /** The user's request to open today's place while there is none. */
  requestStatus: 'none' | 'pending' | 'failed';
}

const initialState: DailyState = {
  picks: [],
  today: null,
  syncStatus: 'running',
  requestStatus: 'none',
};

export const dailySlice = createSlice({
  name: 'daily',
  initialState,
  reducers: {
    picksChanged: (state, {payload}: PayloadAction<readonly DailyPick[]>) => ({
      ...state,
      picks: payload,
    }),
    syncStarted(state, {payload}: PayloadAction<{today: string}>) {
      state.today = payload.today;
      state.syncStatus = 'running';
    },
    syncEnded(state, {payload}: PayloadAction<{hasFailed: boolean}>) {
      state.syncStatus = payload.hasFailed ? 'failed' : 'done';
      const isUnanswered =
        state.requestStatus === 'pending' &&
        !findPick(state.picks, state.today);
      state.requestStatus = isUnanswered ? 'failed' : 'none';
    },
    todayPlaceRequested(state) {
      state.requestStatus = 'pending';
    },
  },
  selectors: {
    selectPicks: state => state.picks,
    selectTodayPick: state => findPick(state.picks, state.today),
    selectSyncStatus: state => state.syncStatus,
    selectRequestStatus: state => state.requestStatus,
  },
});

export const {picksChanged, syncStarted, syncEnded, todayPlaceRequested} =
  dailySlice.actions;
export const notificationOpened = createAction('daily/notificationOpened');
export const {
  selectPicks,
  selectTodayPick,
  selectSyncStatus,
  selectRequestStatus,
} = dailySlice.selectors;

/** Counts the pending picks that the user has since seen, and that wait for a replacement. */
export const selectSeenPendingCount = createSelector(
  [selectPicks, selectSeenIdentities],
  (picks, seenIdentities) =>
    picks.filter(
      pick =>
        isPending(pick) && seenIdentities.has(getPlaceIdentity(pick.place)),
    ).length,
);

export function selectHasUpcomingNotification(state: RootState): boolean {
  return (
    selectPicks(state).filter(isPending).length > selectSeenPendingCount(state)
  );
}

/** Returns HH:mm, or null if the setting is off or the permission is missing. */
export function selectActiveNotifyTime(state: RootState): string | null {
  const {notifyEnabled, notifyTime} = state.settings;
  const isPermitted = selectPermission(state, 'notifications') === 'granted';
  return notifyEnabled && isPermitted ? notifyTime : null;
}
