import {
  createDraftFromItinerary,
  createItinerary,
} from '../../domain/itinerary/draft';
import {
  createGpx,
  getGpxFileName,
  GPX_MIME_TYPE,
} from '../../domain/itinerary/gpx';
import type {Itinerary} from '../../domain/itinerary/types';
import {createUuid} from '../../services/createUuid';
import {getIsoTimestamp} from '../../services/timing';
import {selectDraft} from '../routeSlice';
import type {AppThunk} from '../store';
import {editDraft} from './draftThunks';
import {selectDraftItinerary, selectPlan} from './selectors';

/** Returns the draft as an itinerary, without saving it. Throws if the draft has no stops. */
export function getDraftAsItinerary(name: string): AppThunk<Itinerary> {
  return (_dispatch, getState, {services}) => {
    const state = getState();
    const plan = selectPlan(state);
    if (plan === null) {
      throw new Error('A draft with no stops cannot become an itinerary');
    }
    return createItinerary(selectDraft(state), plan.start, {
      id: selectDraftItinerary(state)?.id ?? createUuid(),
      name,
      nowMs: services.clock.getTimeMs(),
    });
  };
}

export function saveItinerary(itinerary: Itinerary): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {userData}) =>
    userData.itineraries.save(itinerary);
}

/** Saving fixes "my location" and "now" at their current values, in the draft too. */
export function saveDraft(name: string): AppThunk<Promise<void>> {
  return async dispatch => {
    const itinerary = dispatch(getDraftAsItinerary(name));
    await dispatch(saveItinerary(itinerary));
    const {itineraryId, start, startTime} = createDraftFromItinerary(itinerary);
    dispatch(editDraft({itineraryId, start, startTime}));
  };
}

export function renameItinerary(
  itinerary: Itinerary,
  name: string,
): AppThunk<Promise<void>> {
  return (dispatch, _getState, {services}) =>
    dispatch(
      saveItinerary({
        ...itinerary,
        name,
        updatedAt: getIsoTimestamp(services.clock),
      }),
    );
}

export function deleteItinerary(itineraryId: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {userData}) =>
    userData.itineraries.remove(itineraryId);
}

/** `startName` names a start that is not a place. */
export function shareGpx(
  itinerary: Itinerary,
  startName: string,
): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {services}) =>
    services.sharing.shareFile({
      fileName: getGpxFileName(itinerary.name),
      mimeType: GPX_MIME_TYPE,
      text: createGpx(itinerary, startName),
    });
}
