import {weakMapMemoize} from '@reduxjs/toolkit';
import {useCallback, useEffect, useRef, useState} from 'react';

import {createSerialQueue} from '../services/createSerialQueue';
import type {Services} from '../services/Services';
import {type Session, startSession} from './startSession';

type SessionState =
  {status: 'starting' | 'failed'} | {status: 'running'; session: Session};

/**
 * Stops all jobs, awaits `whileStopped`, then starts the app again. It rejects
 * if `whileStopped` does, after the restart.
 */
export type RestartApp = (whileStopped?: () => Promise<void>) => Promise<void>;

// Two sessions must never use the storage at once. The queue outlives the hook,
// because Android remounts the app when it recreates the activity.
const getSessionQueue = weakMapMemoize((_services: Services) =>
  createSerialQueue(),
);

/** Resolves to null after a failure, whose cause only the device log shows. */
function tryStartSession(services: Services): Promise<Session | null> {
  return startSession(services).catch(error => {
    console.error('startSession failed', error);
    return null;
  });
}

export function useSession(services: Services): [SessionState, RestartApp] {
  const [state, setState] = useState<SessionState>({status: 'starting'});
  const enqueue = getSessionQueue(services);
  const activeSession = useRef<Session | null>(null);

  const stopSession = useCallback(async (): Promise<void> => {
    const session = activeSession.current;
    activeSession.current = null;
    await session?.stop();
  }, []);

  const restartApp = useCallback<RestartApp>(
    whileStopped =>
      enqueue(async () => {
        setState({status: 'starting'});
        try {
          await stopSession();
          await whileStopped?.();
        } finally {
          const session = await tryStartSession(services);
          activeSession.current = session;
          setState(session ? {status: 'running', session} : {status: 'failed'});
          await services.device.hideSplashScreen();
        }
      }),
    [enqueue, services, stopSession],
  );

  useEffect(() => {
    void restartApp();
    return () => {
      void enqueue(stopSession);
    };
  }, [enqueue, restartApp, stopSession]);

  return [state, restartApp];
}
