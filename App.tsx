import {type ReactElement, useState} from 'react';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {initializeI18n} from './app/locales/i18n';
import {RootNavigator} from './app/navigation/RootNavigator';
import {SessionProvider} from './app/providers/SessionProvider';
import {ThemeProvider} from './app/providers/ThemeProvider';
import type {Services} from './app/services/Services';

export default function App({services}: {services: Services}): ReactElement {
  // Runs once, before any child reads a string.
  useState(() => initializeI18n(services.device.getLocaleTags()));
  return (
    <SafeAreaProvider>
      <ThemeProvider>
        <SessionProvider services={services}>
          <RootNavigator />
        </SessionProvider>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
