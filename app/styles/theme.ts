import {createContext, useContext} from 'react';
import {useColorScheme} from 'react-native';

import {type Colors, darkColors, lightColors} from './colors';
import {
  DARK_MAP_PALETTE,
  LIGHT_MAP_PALETTE,
  type MapPalette,
} from './map/mapPalettes';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  mapPalette: MapPalette;
}

const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  mapPalette: LIGHT_MAP_PALETTE,
};
const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  mapPalette: DARK_MAP_PALETTE,
};

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** For the root provider, so that one subscription switches the whole app at once. */
export function useSystemTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}
