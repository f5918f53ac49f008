import {combineSubscriptions} from '../services/combineSubscriptions';
import type {Unsubscribe} from '../services/platform/device';
import type {Services} from '../services/Services';
import {
  firstFixTimedOut,
  networkChanged,
  positionChanged,
  selectPermission,
} from './deviceSlice';
import {refreshPermission} from './permissions';
import type {AppStore} from './store';
import {watchState} from './watchState';

const FIRST_FIX_TIMEOUT_MS = 15_000;

function watchPosition(store: AppStore, services: Services): Unsubscribe {
  return combineSubscriptions(
    services.clock.startTimer(
      () => store.dispatch(firstFixTimedOut()),
      FIRST_FIX_TIMEOUT_MS,
    ),
    services.location.subscribe(position =>
      store.dispatch(positionChanged(position)),
    ),
  );
}

async function refreshPermissions(store: AppStore): Promise<void> {
  await Promise.all([
    store.dispatch(refreshPermission('location')),
    store.dispatch(refreshPermission('notifications')),
  ]);
}

/** Mirrors the network, the permissions and the position in the device slice. */
export async function watchDevice(
  store: AppStore,
  services: Services,
): Promise<Unsubscribe> {
  const {lifecycle, network} = services;
  const [networkState] = await Promise.all([
    network.getState(),
    refreshPermissions(store),
  ]);
  store.dispatch(networkChanged(networkState));

  let stopPosition: Unsubscribe | undefined;
  return combineSubscriptions(
    network.subscribe(state => store.dispatch(networkChanged(state))),
    lifecycle.subscribe(isForeground => {
      if (isForeground) {
        void refreshPermissions(store);
      }
    }),
    watchState(
      store,
      state => selectPermission(state, 'location') === 'granted',
      isGranted => {
        stopPosition?.();
        stopPosition = isGranted ? watchPosition(store, services) : undefined;
      },
    ),
    () => stopPosition?.(),
  );
}
