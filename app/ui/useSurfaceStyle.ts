import type {ViewStyle} from 'react-native';

import {useTheme} from '../styles/theme';
import {shadows} from '../styles/tokens';

/** Returns the look of a card, or of a control that floats over the map. */
export function useSurfaceStyle(elevation: 'card' | 'floating'): ViewStyle {
  const {colors} = useTheme();
  const style = {
    backgroundColor: colors.surface,
    boxShadow: shadows[elevation],
  };
  return elevation === 'card'
    ? style
    : {...style, borderWidth: 1, borderColor: colors.floatingBorder};
}
