import {isAnyOf} from '@reduxjs/toolkit';

import {settingsSchema} from '../../domain/settings/settings';
import type {UsageEvent} from '../../domain/usage/usageEvent';
import {notificationOpened} from '../dailySlice';
import {categoriesChanged, markFilterChanged} from '../mapSlice';
import {placeSelected} from '../selectionSlice';
import type {RootState} from '../store';
import {
  regionEventOccurred,
  screenViewed,
  sessionStarted,
} from './usageActions';

const SETTING_NAMES = settingsSchema.keyof().options;

const ACTION_EVENTS: Array<[(action: unknown) => boolean, UsageEvent]> = [
  [sessionStarted.match, {name: 'app_opened'}],
  [placeSelected.match, {name: 'place_opened'}],
  [notificationOpened.match, {name: 'notification_opened'}],
  [isAnyOf(markFilterChanged, categoriesChanged), {name: 'map_filter_changed'}],
];

/** An event occurs when its count rises by exactly 1; a restore that adds many items is not reported. */
const COUNT_EVENTS: Array<[(state: RootState) => number, UsageEvent]> = [
  [({saved}) => saved.favourites.length, {name: 'favourite_added'}],
  [({saved}) => saved.visits.length, {name: 'visit_added'}],
  [({saved}) => saved.itineraries.length, {name: 'itinerary_saved'}],
  [({route}) => (route.walk ? 1 : 0), {name: 'walk_started'}],
];

/** Returns the events of one action that changed the state from `previous` to `next`. */
export function getUsageEvents(
  action: unknown,
  previous: RootState,
  next: RootState,
): UsageEvent[] {
  if (screenViewed.match(action)) {
    return [{name: 'screen_viewed', screen: action.payload}];
  }
  if (regionEventOccurred.match(action)) {
    return [action.payload];
  }
  const settingEvents = SETTING_NAMES.filter(
    setting => previous.settings[setting] !== next.settings[setting],
  ).map((setting): UsageEvent => ({name: 'setting_changed', setting}));
  const otherEvents = [
    ...ACTION_EVENTS.filter(([matches]) => matches(action)),
    ...COUNT_EVENTS.filter(
      ([getCount]) => getCount(next) === getCount(previous) + 1,
    ),
  ].map(([, event]) => event);
  return [...settingEvents, ...otherEvents];
}
