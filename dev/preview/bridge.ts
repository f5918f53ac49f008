import type {Map as MapLibreMap} from 'maplibre-gl';

import type {Runtime} from '../../app/services/createRuntime';
import type {ScaledClock} from '../fakes/clock/createScaledClock';
import type {FakeServices} from '../fakes/createFakeServices';
import type {DiskSeed} from '../fakes/seedDisk';

/** Dispatched on the phone's iframe element when anything that the bridge exposes changes. */
export const BRIDGE_CHANGE_EVENT = 'bridgechange';

/** How the control panel and Playwright operate the simulated phone. */
export interface PreviewBridge {
  fake: FakeServices;
  clock: ScaledClock;
  /** Returns the map that the user sees, or null. */
  getVisibleMap(): MapLibreMap | null;
  /** Sets the system text size, where 1 is the default and 2 is 200%. */
  setFontScale(scale: number): void;
  /** Kills the app and saves its data. The next page load taps `notificationId` before it mounts the app. */
  stopApp(notificationId?: string): Promise<void>;
  /** Call only after `stopApp`. */
  seedDisk(seed: DiskSeed): Promise<void>;
  /** Call only after `stopApp`. Returns an unstarted runtime that is online. */
  createRuntime(): Runtime;
  /** Kills the app and erases its data and the phone's settings. */
  eraseData(): Promise<void>;
}

declare global {
  interface Window {
    wayside: PreviewBridge;
  }
}
