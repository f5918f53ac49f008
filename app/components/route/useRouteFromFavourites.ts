import {useTranslation} from 'react-i18next';

import {MIN_STOP_COUNT} from '../../domain/itinerary/limits';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {openFavouriteDraft} from '../../redux/route/draftThunks';
import {selectFavourites} from '../../redux/savedSlice';
import {showToast} from '../../ui/toast';
import type {Action} from '../../ui/types';

/** Returns the action that opens a route through the favourites, or null if there are too few. */
export function useRouteFromFavourites(): Action | null {
  const {t} = useTranslation('route');
  const {openTab} = useAppNavigation();
  const dispatch = useAppDispatch();
  const hasEnoughFavourites = useAppSelector(
    state => selectFavourites(state).length >= MIN_STOP_COUNT,
  );
  function openRoute(): void {
    if (dispatch(openFavouriteDraft())) {
      openTab('Route');
    } else {
      showToast(t('favourites.tooFew'));
    }
  }
  return hasEnoughFavourites
    ? {label: t('favourites.label'), onPress: openRoute}
    : null;
}
