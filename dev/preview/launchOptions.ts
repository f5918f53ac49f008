import type {AppConfig} from '../../app/config/types';
import type {DeviceState} from '../fakes/deviceState';
import type {DiskSeed} from '../fakes/seedDisk';

export interface LaunchOptions {
  serverUrl: string;
  config?: Partial<AppConfig>;
  /** Applies only if the browser holds no data of an earlier launch. */
  firstLaunch?: DiskSeed & {
    device?: Partial<DeviceState>;
    timeMs?: number;
    freeBytes?: number;
  };
}
