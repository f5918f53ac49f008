import {useTranslation} from 'react-i18next';

import {getPlaceIdentity} from '../../domain/place/identity';
import type {PlaceEntry} from '../../domain/place/types';
import type {MarkKind} from '../../domain/saved/types';
import {useServices} from '../../providers/hooks';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {
  addMark,
  removeMark,
  selectFavouriteIdentities,
  selectSeenIdentities,
} from '../../redux/savedSlice';
import {showToast} from '../../ui/toast';

export interface PlaceMarks {
  isFavourite: boolean;
  isSeen: boolean;
  toggleFavourite(): void;
  toggleSeen(): void;
  /** For a list that drops the row, so that no toggle remains to press again. */
  markSeenWithUndo(): void;
}

/** Pass the full Place where it is loaded, so that it is saved with the mark. */
export function usePlaceMarks(place: PlaceEntry): PlaceMarks {
  const {t} = useTranslation('saved');
  const {t: tCommon} = useTranslation();
  const {device} = useServices();
  const dispatch = useAppDispatch();
  const identity = getPlaceIdentity(place);
  const isFavourite = useAppSelector(state =>
    selectFavouriteIdentities(state).has(identity),
  );
  const isSeen = useAppSelector(state =>
    selectSeenIdentities(state).has(identity),
  );

  function showFailure(): void {
    showToast(tCommon('saveFailed'));
  }

  async function removeWithUndo(kind: MarkKind): Promise<void> {
    const mark = await dispatch(removeMark(kind, place));
    if (mark) {
      showToast(t(`${kind}.removed`), {
        label: tCommon('undo'),
        onPress: () =>
          dispatch(addMark(kind, mark.place, mark.markedAt)).catch(showFailure),
      });
    }
  }

  function toggleMark(kind: MarkKind, isMarked: boolean): void {
    device.triggerHaptic();
    const change = isMarked
      ? removeWithUndo(kind)
      : dispatch(addMark(kind, place));
    change.catch(showFailure);
  }

  return {
    isFavourite,
    isSeen,
    toggleFavourite: () => toggleMark('favourites', isFavourite),
    toggleSeen: () => toggleMark('visits', isSeen),
    markSeenWithUndo() {
      showToast(t('visits.added'), {
        label: tCommon('undo'),
        onPress: () => dispatch(removeMark('visits', place)).catch(showFailure),
      });
      toggleMark('visits', false);
    },
  };
}
