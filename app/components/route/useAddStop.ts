import {useTranslation} from 'react-i18next';

import {MAX_STOP_COUNT} from '../../domain/itinerary/limits';
import type {PlaceEntry} from '../../domain/place/types';
import {useServices} from '../../providers/hooks';
import {useAppDispatch} from '../../redux/hooks';
import {addStop} from '../../redux/route/draftThunks';
import {showToast} from '../../ui/toast';

/** Returns a function that appends a stop, or tells the user why it cannot. */
export function useAddStop(): (place: PlaceEntry) => void {
  const {t} = useTranslation('route');
  const {device} = useServices();
  const dispatch = useAppDispatch();
  return place => {
    const result = dispatch(addStop(place));
    if (result === 'added') {
      device.triggerHaptic();
    } else if (result === 'duplicate') {
      showToast(t('add.duplicate', {title: place.title}));
    } else {
      showToast(t('add.full', {count: MAX_STOP_COUNT}));
    }
  };
}
