import type {Coordinate} from '../../app/domain/geo/types';
import {createEmitter} from '../../app/services/createEmitter';
import type {
  PermissionStatus,
  Unsubscribe,
} from '../../app/services/platform/device';
import type {TranslationAvailability} from '../../app/services/platform/integrations';

/** The simulated phone's settings and sensors, as plain JSON. */
export interface DeviceState {
  isAirplaneMode: boolean;
  isCellular: boolean;
  isForeground: boolean;
  /** Null means no fix. */
  position: Coordinate | null;
  /** Null means no compass. */
  heading: number | null;
  locationPermission: PermissionStatus;
  notificationsPermission: PermissionStatus;
  /** The user's answer to system permission prompts. */
  promptAnswer: 'allow' | 'deny';
  canScheduleExactly: boolean;
  reportsFreeSpace: boolean;
  localeTags: string[];
  timeZone: string;
  usesMetricSystem: boolean;
  uses24HourClock: boolean;
  translationAvailability: TranslationAvailability;
  /** The translator fails on each text that contains one of these. */
  failingTranslationTexts: string[];
  /** Clock time that one `translateBatch` call takes. */
  translationDelayMs: number;
}

const DEFAULT_DEVICE_STATE: DeviceState = {
  isAirplaneMode: false,
  isCellular: false,
  isForeground: true,
  position: null,
  heading: null,
  locationPermission: 'requestable',
  notificationsPermission: 'requestable',
  promptAnswer: 'allow',
  canScheduleExactly: true,
  reportsFreeSpace: true,
  localeTags: ['en-GB'],
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  usesMetricSystem: true,
  uses24HourClock: true,
  translationAvailability: 'installed',
  failingTranslationTexts: [],
  translationDelayMs: 0,
};

export interface DeviceStore {
  getState(): DeviceState;
  setState(changes: Partial<DeviceState>): void;
  /** Calls `listener` after each change of one of `keys`, or of any key without them. */
  subscribe(listener: () => void, keys?: Array<keyof DeviceState>): Unsubscribe;
}

export function createDeviceStore(
  initialState: Partial<DeviceState> = {},
): DeviceStore {
  let state = {...DEFAULT_DEVICE_STATE, ...initialState};
  const previousStates = createEmitter<DeviceState>();
  return {
    getState: () => state,
    setState(changes) {
      const previousState = state;
      state = {...state, ...changes};
      previousStates.emit(previousState);
    },
    subscribe: (listener, keys) =>
      previousStates.subscribe(previousState => {
        if (!keys || keys.some(key => previousState[key] !== state[key])) {
          listener();
        }
      }),
  };
}
