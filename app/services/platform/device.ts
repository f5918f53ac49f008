import type {Coordinate} from '../../domain/geo/types';

export type Unsubscribe = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTimeMs(): number;
  /** Calls `callback` once after `delayMs`; the result cancels the call. */
  startTimer(callback: () => void, delayMs: number): Unsubscribe;
}

export interface Device {
  /** BCP 47 tags, most preferred first. */
  getLocaleTags(): string[];
  usesMetricSystem(): boolean;
  uses24HourClock(): boolean;
  /** IANA name. */
  getTimeZone(): string;
  /** Resolves to null if the OS cannot report it. */
  getFreeBytes(): Promise<number | null>;
  /** Not reference-counted: only the download queue calls it. */
  setKeepAwake(isEnabled: boolean): void;
  triggerHaptic(): void;
  hideSplashScreen(): Promise<void>;
}

export interface Lifecycle {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface NetworkState {
  /** A link is up; requests can still fail. */
  isConnected: boolean;
  isCellular: boolean;
}

export interface Network {
  getState(): Promise<NetworkState>;
  subscribe(listener: (state: NetworkState) => void): Unsubscribe;
}

export interface LocationSource {
  /**
   * Reports no errors and may never report a fix. Call it only with the
   * location permission: on iOS it shows the system prompt otherwise.
   */
  subscribe(listener: (position: Coordinate) => void): Unsubscribe;
}

export interface HeadingSource {
  /**
   * Reports degrees clockwise from north, and nothing without a compass. Call
   * it only with the location permission.
   */
  subscribe(listener: (heading: number) => void): Unsubscribe;
}

export type PermissionName = 'location' | 'notifications';

/**
 * `requestable` can show the system prompt; `blocked` needs the system
 * settings. On Android only `request` reports `blocked`.
 */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface Permissions {
  check(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
