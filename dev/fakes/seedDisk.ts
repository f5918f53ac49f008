import type {BoundingBox} from '../../app/domain/geo/types';
import {
  createDefaultSettings,
  type Settings,
} from '../../app/domain/settings/settings';
import {createRuntime} from '../../app/services/createRuntime';
import type {RegionManager} from '../../app/services/download/types';
import {saveSettings} from '../../app/services/storage/settingsStorage';
import {
  createFakeServices,
  type FakeServicesOptions,
} from './createFakeServices';

export interface RegionSeed {
  name: string;
  bbox: BoundingBox;
  /** Defaults to the language of the seeded settings, or English. */
  lang?: string;
}

export interface DiskSeed {
  /** Changes to the defaults, with onboarding done. Absent: no settings are stored. */
  settings?: Partial<Settings>;
  regions?: RegionSeed[];
}

function waitUntilReady(
  regions: RegionManager,
  regionId: string,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const unsubscribe = regions.subscribe(() => {
      const region = regions.getRegions().find(({id}) => id === regionId);
      if (region?.state === 'ready') {
        unsubscribe();
        resolve();
      } else if (region?.state === 'failed') {
        unsubscribe();
        reject(new Error(`The download failed: ${JSON.stringify(region)}`));
      }
    });
  });
}

/** Stores settings and whole regions on `options.disk` with the app's own code, while the app is not running. */
export async function seedDisk(
  options: FakeServicesOptions,
  {settings, regions = []}: DiskSeed,
): Promise<void> {
  const {services, kill} = createFakeServices({...options, device: {}});
  try {
    if (settings) {
      await saveSettings(services.keyValueStore, {
        ...createDefaultSettings('en', 'km'),
        onboardingDone: true,
        ...settings,
      });
    }
    if (regions.length > 0) {
      const manager = createRuntime(services).regions;
      await manager.start();
      for (const {name, bbox, lang = settings?.lang ?? 'en'} of regions) {
        const request = {name, bbox, lang, allowsCellular: false};
        await waitUntilReady(manager, (await manager.download(request)).id);
      }
      await manager.stop();
    }
  } finally {
    kill();
  }
}
