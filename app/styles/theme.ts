import {createContext, useContext} from 'react';
import {useColorScheme} from 'react-native';

import {type Colors, darkColors, lightColors} from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

const lightTheme: Theme = {isDark: false, colors: lightColors};
const darkTheme: Theme = {isDark: true, colors: darkColors};

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** For the root provider, so that one subscription switches the whole app at once. */
export function useSystemTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}
