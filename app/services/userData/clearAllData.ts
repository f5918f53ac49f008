import type {Services} from '../Services';
import {waitForAll} from './mapInBatches';

const STORAGE_ROOTS = ['user', 'downloads', 'cache'] as const;

async function removeMapData({tilePacks}: Services): Promise<void> {
  for (const pack of await tilePacks.list()) {
    await tilePacks.remove(pack.id);
  }
  await tilePacks.clearAmbientCache();
}

/**
 * Removes everything that the app has stored. No job may be running. The keys
 * go last, so that onboarding appears only if nothing else is left.
 */
export async function clearAllData(services: Services): Promise<void> {
  await waitForAll([
    services.notifier.cancel(),
    removeMapData(services),
    ...STORAGE_ROOTS.map(root => services.files.remove(root)),
  ]);
  await services.keyValueStore.clear();
}
