import type {QueryClient} from '@tanstack/react-query';

import {startDailyPlace} from '../notifications/startDailyPlace';
import {startMap} from '../redux/mapSlice';
import {startRoute} from '../redux/routeSlice';
import {startSaved} from '../redux/savedSlice';
import {restoreSettings} from '../redux/settingsSlice';
import {type AppStore, createStore} from '../redux/store';
import {startUsageEvents} from '../redux/usage/usageActions';
import {watchDevice} from '../redux/watchDevice';
import {createRuntime, type Runtime} from '../services/createRuntime';
import {createUuid} from '../services/createUuid';
import type {Services} from '../services/Services';
import {connectQueryManagers, createQueryClient} from './createQueryClient';

/** One run of the app, from loading its data to stopping its jobs. */
export interface Session {
  id: string;
  runtime: Runtime;
  store: AppStore;
  queryClient: QueryClient;
  /** Resolves once nothing reads or writes storage any more. */
  stop(): Promise<void>;
}

/** Resolves when the first screen can render. */
export async function startSession(services: Services): Promise<Session> {
  const runtime = createRuntime(services);
  const store = createStore(runtime);
  const queryClient = createQueryClient();

  await store.dispatch(restoreSettings());
  const subscriptions = await Promise.all([
    watchDevice(store, services),
    connectQueryManagers(store, services),
    store.dispatch(startMap()),
    store.dispatch(startSaved()),
    store.dispatch(startRoute()),
  ]);
  await runtime.regions.start();
  runtime.translations.start();
  const stopDailyPlace = await startDailyPlace(store, runtime);
  subscriptions.push(store.dispatch(startUsageEvents()));

  return {
    id: createUuid(),
    runtime,
    store,
    queryClient,
    async stop() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      queryClient.clear();
      await Promise.all([stopDailyPlace(), runtime.translations.stop()]);
      await Promise.all([runtime.regions.stop(), runtime.userData.stop()]);
    },
  };
}
