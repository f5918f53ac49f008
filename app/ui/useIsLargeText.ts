import {useWindowDimensions} from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** True if the system text size leaves no room for decoration beside text. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
