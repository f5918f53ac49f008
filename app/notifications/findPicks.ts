import {createPick, type DailyPick} from '../domain/daily/dailyPick';
import {selectStoredPlaces} from '../domain/daily/selectStoredPlaces';
import {getPlaceIdentity} from '../domain/place/identity';
import {selectPicks} from '../redux/dailySlice';
import {selectSeenIdentities} from '../redux/savedSlice';
import {selectLanguage} from '../redux/settingsSlice';
import type {RootState} from '../redux/store';
import type {RequestOptions} from '../services/api/types';
import type {Runtime} from '../services/createRuntime';

/** Extra candidates, for those that turn out to be seen or picked before. */
const SPARE_CANDIDATE_COUNT = 4;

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
  const seenIdentities = selectSeenIdentities(state);
  const pickedIdentities = getPickedIdentities(state);
  const places = await onlinePlaces
    .fetchRandomPlaces(dates.length + SPARE_CANDIDATE_COUNT, lang, options)
    .catch(() => []);
  return places
    .filter(place => {
      const identity = getPlaceIdentity(place);
      return !seenIdentities.has(identity) && !pickedIdentities.has(identity);
    })
    .slice(0, dates.length)
    .map((place, index) => createPick(dates[index], place, lang));
}

/** Resolves to a pick for each of `dates`, or to none if no region has an unseen place. */
export async function loadStoredPicks(
  {storedPlaces}: Runtime,
  state: RootState,
  dates: readonly string[],
): Promise<DailyPick[]> {
  const {entries} = await storedPlaces.getTitleIndex(selectLanguage(state));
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
