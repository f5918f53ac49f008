import {useWindowDimensions} from 'react-native';

const MAX_HEIGHT = 600;
const WINDOW_SHARE = 0.7;

/** Returns the Place sheet's collapsed height, from the bottom of the window. */
export function usePlaceSheetHeight(): number {
  const {height} = useWindowDimensions();
  return Math.min(MAX_HEIGHT, Math.round(height * WINDOW_SHARE));
}
