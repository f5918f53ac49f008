import {QueryClientProvider} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {Provider as StoreProvider} from 'react-redux';

import type {Services} from '../services/Services';
import {CrashScreen} from './CrashScreen';
import {ErrorBoundary} from './ErrorBoundary';
import {RestartAppContext, RuntimeContext} from './hooks';
import {useSession} from './useSession';

interface SessionProviderProps {
  services: Services;
  children: ReactNode;
}

/** Renders `children` once the stored data is loaded. */
export function SessionProvider({
  services,
  children,
}: SessionProviderProps): ReactElement | null {
  const [state, restartApp] = useSession(services);
  const crashScreen = <CrashScreen onRestart={() => restartApp()} />;
  if (state.status !== 'running') {
    return state.status === 'failed' ? crashScreen : null;
  }
  const {runtime, store, queryClient} = state.session;
  return (
    <ErrorBoundary key={state.session.id} fallback={crashScreen}>
      <RestartAppContext value={restartApp}>
        <RuntimeContext value={runtime}>
          <StoreProvider store={store}>
            <QueryClientProvider client={queryClient}>
              {children}
            </QueryClientProvider>
          </StoreProvider>
        </RuntimeContext>
      </RestartAppContext>
    </ErrorBoundary>
  );
}
