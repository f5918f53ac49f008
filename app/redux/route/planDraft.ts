import {
  containsCoordinate,
  getCircleBoundingBox,
} from '../../domain/geo/boundingBox';
import {getSearchArea} from '../../domain/geo/searchArea';
import type {Circle} from '../../domain/geo/types';
import {getDayArea, planDay} from '../../domain/itinerary/planDay';
import {addPlaces, createIndexedPlaces} from '../../domain/place/indexedPlaces';
import {runWithTimeout} from '../../services/api/request/runWithTimeout';
import type {Runtime} from '../../services/createRuntime';
import {selectIsOnline} from '../deviceSlice';
import {selectDraft} from '../routeSlice';
import {selectFavouritePlaces, selectSeenIdentities} from '../savedSlice';
import {selectLanguage} from '../settingsSlice';
import type {AppThunk} from '../store';
import {editDraft} from './draftThunks';
import {selectStartCoordinate} from './selectors';

/** One geosearch covers a circle of this radius wherever it lies on the search grid. */
const MAX_SEARCH_RADIUS_M = 8000;

export type PlanOutcome =
  | {status: 'planned'; addedCount: number}
  | {status: 'noStart' | 'nothingFits' | 'offline' | 'loadFailed'};

/**
 * Resolves to false at the first failure, or after one request timeout that
 * includes the wait in the queue. The places loaded until then stay usable.
 */
async function loadOnlinePlaces(
  {onlinePlaces, services}: Runtime,
  {center, radiusM}: Circle,
  lang: string,
): Promise<boolean> {
  const area = getSearchArea({
    center,
    radiusM: Math.min(radiusM, MAX_SEARCH_RADIUS_M),
  });
  if (area === null) {
    return false;
  }
  return runWithTimeout(services.clock, signal =>
    onlinePlaces.loadArea(area, lang, 'relevance', {
      signal,
      allowsRetries: false,
    }),
  ).then(
    () => true,
    () => false,
  );
}

/** Fills the draft's available time. Wikipedia is asked only if no region holds the start. Rejects if the stored places are unreadable. */
export function planDraft(): AppThunk<Promise<PlanOutcome>> {
  return async (dispatch, getState, runtime) => {
    const start = selectStartCoordinate(getState());
    if (start === null) {
      return {status: 'noStart'};
    }
    const lang = selectLanguage(getState());
    const area = getDayArea({...selectDraft(getState()), start});
    const isStored = runtime.regions
      .getRegions()
      .some(
        ({bbox, isUsableOffline}) =>
          isUsableOffline && containsCoordinate(bbox, start),
      );
    const hasPlaces = isStored || (await loadOnlinePlaces(runtime, area, lang));
    const bbox = getCircleBoundingBox(area);
    const {places} = addPlaces(
      createIndexedPlaces(
        await runtime.storedPlaces.queryBoundingBox(bbox, lang),
      ),
      runtime.onlinePlaces.queryBoundingBox(bbox, lang),
      lang,
    );

    // The draft is read again, because the user can edit it while places load.
    const state = getState();
    const draft = selectDraft(state);
    const stops = planDay({
      ...draft,
      start: selectStartCoordinate(state) ?? start,
      places,
      favourites: selectFavouritePlaces(state),
      seenIdentities: selectSeenIdentities(state),
    });
    const addedCount = stops.length - draft.stops.length;
    if (addedCount > 0) {
      // Copies, because the store freezes its state and caches own the originals.
      dispatch(
        editDraft({
          stops: stops.map(stop => ({...stop, place: {...stop.place}})),
        }),
      );
      return {status: 'planned', addedCount};
    }
    if (hasPlaces) {
      return {status: 'nothingFits'};
    }
    return {status: selectIsOnline(state) ? 'loadFailed' : 'offline'};
  };
}
