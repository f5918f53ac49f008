import type {Coordinate} from '../../app/domain/geo/types';
import {createEmitter} from '../../app/services/createEmitter';
import type {
  PermissionName,
  Unsubscribe,
} from '../../app/services/platform/device';
import type {SharedFile} from '../../app/services/platform/integrations';

/** What the app asked the phone to do during one launch, as plain JSON. */
export interface DeviceRecords {
  permissionPrompts: PermissionName[];
  openedSettings: Array<'app' | 'exactAlarm' | 'languages'>;
  openedUrls: string[];
  openedDirections: Array<{destination: Coordinate; label: string}>;
  sharedLinks: Array<{title: string; url: string}>;
  sharedFiles: SharedFile[];
  utterances: Array<{text: string; lang: string}>;
  translatedBatches: Array<{
    texts: string[];
    sourceLang: string;
    targetLang: string;
  }>;
  hapticCount: number;
  locationSubscriberCount: number;
  headingSubscriberCount: number;
  isSpeaking: boolean;
  isKeepAwakeEnabled: boolean;
  isSplashScreenHidden: boolean;
}

export interface Recorder {
  /** Mutated in place. */
  records: DeviceRecords;
  record(update: (records: DeviceRecords) => unknown): void;
  subscribe(listener: () => void): Unsubscribe;
}

export function createRecorder(): Recorder {
  const changes = createEmitter();
  const records: DeviceRecords = {
    permissionPrompts: [],
    openedSettings: [],
    openedUrls: [],
    openedDirections: [],
    sharedLinks: [],
    sharedFiles: [],
    utterances: [],
    translatedBatches: [],
    hapticCount: 0,
    locationSubscriberCount: 0,
    headingSubscriberCount: 0,
    isSpeaking: false,
    isKeepAwakeEnabled: false,
    isSplashScreenHidden: false,
  };
  return {
    records,
    record(update) {
      update(records);
      changes.emit();
    },
    subscribe: changes.subscribe,
  };
}
