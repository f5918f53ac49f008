import type {ViewStyle} from 'react-native';

import {useTheme} from '../styles/theme';
import {shadows} from '../styles/tokens';

/** Returns the look of a card, or of a control that floats over the map. */
export function useSurfaceStyle(elevation: 'card' | 'floating'): ViewStyle {
  const {colors} = useTheme();
  return elevation === 'card'
    ? {backgroundColor: colors.surface, boxShadow: shadows.card}
    : {
        backgroundColor: colors.floatingSurface,
        boxShadow: shadows.floating,
        borderWidth: 1,
        borderColor: colors.floatingBorder,
      };
}
