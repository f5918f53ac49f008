import {useWindowDimensions} from 'react-native';

import {useAppSelector} from '../../redux/hooks';
import {selectSheetContentHeight} from '../../redux/selectionSlice';

const MAX_HEIGHT = 600;
const WINDOW_SHARE = 0.7;

/** Returns the limit of the Place sheet's collapsed height. */
export function useMaxPlaceSheetHeight(): number {
  const {height} = useWindowDimensions();
  return Math.min(MAX_HEIGHT, Math.round(height * WINDOW_SHARE));
}

/** Returns the Place sheet's collapsed height, from the bottom of the window. */
export function usePlaceSheetHeight(): number {
  const maxHeight = useMaxPlaceSheetHeight();
  return useAppSelector(state =>
    Math.min(maxHeight, selectSheetContentHeight(state) ?? maxHeight),
  );
}
