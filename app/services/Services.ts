import type {AxiosInstance} from 'axios';

import type {AppConfig} from '../config/types';
import type {
  Clock,
  Device,
  HeadingSource,
  Lifecycle,
  LocationSource,
  Network,
  Permissions,
} from './platform/device';
import type {
  Links,
  Notifier,
  Sharing,
  Speech,
  Translator,
} from './platform/integrations';
import type {MapComponents} from './platform/map';
import type {FileSystem, KeyValueStore} from './platform/storage';
import type {TilePacks} from './platform/tilePacks';
import type {SystemTimePicker} from './platform/timePicker';

/** Everything that the app takes from its host. The entry point supplies it. */
export interface Services {
  config: AppConfig;
  clock: Clock;
  device: Device;
  files: FileSystem;
  heading: HeadingSource;
  /** Transport only: callers set headers, timeouts and retries. */
  http: AxiosInstance;
  keyValueStore: KeyValueStore;
  lifecycle: Lifecycle;
  links: Links;
  location: LocationSource;
  map: MapComponents;
  network: Network;
  notifier: Notifier;
  permissions: Permissions;
  sharing: Sharing;
  speech: Speech;
  tilePacks: TilePacks;
  timePicker: SystemTimePicker;
  translator: Translator;
}
