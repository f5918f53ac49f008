import {Ionicons} from '@react-native-vector-icons/ionicons/static';
import {type ReactElement, type ReactNode, useMemo} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';

import {createPaperTheme} from '../styles/libraryThemes';
import {ThemeContext, useSystemTheme} from '../styles/theme';
import type {IconName} from '../ui/Icon';
import {ToastHost} from '../ui/toast';

interface PaperIconProps {
  name: string;
  color?: string;
  size: number;
}

const PAPER_SETTINGS = {
  icon: ({name, color, size}: PaperIconProps) => (
    <Ionicons aria-hidden name={name as IconName} color={color} size={size} />
  ),
};

export function ThemeProvider({children}: {children: ReactNode}): ReactElement {
  const theme = useSystemTheme();
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  return (
    <GestureHandlerRootView
      style={[styles.root, {backgroundColor: theme.colors.background}]}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        <ThemeContext value={theme}>
          {children}
          <ToastHost />
        </ThemeContext>
      </PaperProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({root: {flex: 1, overflow: 'hidden'}});
