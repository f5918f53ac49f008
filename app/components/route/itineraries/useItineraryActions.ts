import {useTranslation} from 'react-i18next';

import type {Itinerary} from '../../../domain/itinerary/types';
import {useAppDispatch} from '../../../redux/hooks';
import {
  deleteItinerary,
  renameItinerary,
  saveDraft,
  saveItinerary,
  shareGpx,
} from '../../../redux/route/itineraryThunks';
import {showToast} from '../../../ui/toast';

interface ItineraryActions {
  /** Resolves to false if the draft could not be saved. */
  saveDraftAs(name: string): Promise<boolean>;
  setName(itinerary: Itinerary, name: string): void;
  deleteWithUndo(itinerary: Itinerary): void;
  exportGpx(itinerary: Itinerary): void;
}

/** Each action tells the user if it fails. */
export function useItineraryActions(): ItineraryActions {
  const {t} = useTranslation('route');
  const {t: tCommon} = useTranslation();
  const dispatch = useAppDispatch();

  function showSaveFailure(): false {
    showToast(tCommon('saveFailed'));
    return false;
  }

  function offerUndo(itinerary: Itinerary): void {
    showToast(t('itinerary.deleted', {name: itinerary.name}), {
      label: tCommon('undo'),
      onPress: () => dispatch(saveItinerary(itinerary)).catch(showSaveFailure),
    });
  }

  return {
    saveDraftAs: name =>
      dispatch(saveDraft(name)).then(() => true, showSaveFailure),
    setName: (itinerary, name) =>
      dispatch(renameItinerary(itinerary, name)).catch(showSaveFailure),
    deleteWithUndo: itinerary =>
      dispatch(deleteItinerary(itinerary.id)).then(
        () => offerUndo(itinerary),
        showSaveFailure,
      ),
    exportGpx: itinerary =>
      dispatch(shareGpx(itinerary, t('start.marker'))).catch(() =>
        showToast(t('itinerary.exportFailed')),
      ),
  };
}
