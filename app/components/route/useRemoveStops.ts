import {useTranslation} from 'react-i18next';

import {useAppStore} from '../../redux/hooks';
import {editDraft, removeStops} from '../../redux/route/draftThunks';
import {selectDraft} from '../../redux/routeSlice';
import {showToast} from '../../ui/toast';

/** Returns a function that removes `count` stops from `index` on, and offers Undo. */
export function useRemoveStops(): (index: number, count?: number) => void {
  const {t} = useTranslation('route');
  const {t: tCommon} = useTranslation();
  const store = useAppStore();
  return (index, count = 1) => {
    const {stops, itineraryId} = selectDraft(store.getState());
    store.dispatch(removeStops(index, count));
    showToast(t('stop.removed', {count}), {
      label: tCommon('undo'),
      onPress: () => store.dispatch(editDraft({stops, itineraryId})),
    });
  };
}
