import type {PlaceEntry} from '../../domain/place/types';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useAppDispatch} from '../../redux/hooks';
import {mapFocusRequested} from '../../redux/mapSlice';
import {placeSelected} from '../../redux/selectionSlice';

/** Returns a function that opens the Map tab, centred on a place and with its sheet open. */
export function useShowOnMap(): (place: PlaceEntry) => void {
  const dispatch = useAppDispatch();
  const {openTab} = useAppNavigation();
  return place => {
    openTab('Map');
    dispatch(placeSelected(place));
    dispatch(mapFocusRequested({coordinate: {lat: place.lat, lon: place.lon}}));
  };
}
