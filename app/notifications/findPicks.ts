import {createPick, type DailyPick} from '../domain/daily/dailyPick';
import {selectStoredPlaces} from '../domain/daily/selectStoredPlaces';
import {getPlaceIdentity} from '../domain/place/identity';
import {selectPicks} from '../redux/dailySlice';
import {selectSeenIdentities} from '../redux/savedSlice';
import {selectLanguage} from '../redux/settingsSlice';
import type {RootState} from '../redux/store';
import type {RequestOptions} from '../services/api/types';
import type {Runtime} from '../services/createRuntime';

function getPickedIdentities(state: RootState): Set<string> {
  return new Set(selectPicks(state).map(pick => getPlaceIdentity(pick.place)));
}

/** Resolves to picks for the first of `dates`, and to none if Wikipedia is unreachable. */
export async function fetchWorldwidePicks(
  {onlinePlaces}: Runtime,
  state: RootState,
  dates: readonly string[],
  options: RequestOptions,
): Promise<DailyPick[]> {
  const lang = selectLanguage(state);
  const excludedIdentities = new Set([
    ...selectSeenIdentities(state),
    ...getPickedIdentities(state),
  ]);
  const places = await onlinePlaces
    .fetchRandomPlaces(dates.length, lang, {...options, excludedIdentities})
    .catch(() => []);
  return places.map((place, index) => createPick(dates[index], place, lang));
}

/** Resolves to a pick for each of `dates`, or to none if no region has an unseen place. */
export async function loadStoredPicks(
  {storedPlaces}: Runtime,
  state: RootState,
  dates: readonly string[],
): Promise<DailyPick[]> {
  const entries = await storedPlaces.getAllEntries(selectLanguage(state));
  const places = selectStoredPlaces({
    entries,
    count: dates.length,
    seenIdentities: selectSeenIdentities(state),
    pickedIdentities: getPickedIdentities(state),
    random: Math.random,
  });
  // Copies, because the store freezes its state and the index owns the entries.
  return places.map((place, index) =>
    createPick(dates[index], {...place}, null),
  );
}
