import type {Coordinate} from '../../domain/geo/types';
import type {Unsubscribe} from './device';

export interface NotificationPayload {
  /** Scheduling an `id` again replaces its pending notification. */
  id: string;
  title: string;
  body: string;
}

export interface Notifier {
  /** Rejects if `time` is not in the future. */
  schedule(time: Date, payload: NotificationPayload): Promise<void>;
  /** Cancels the pending notification `id`, or all notifications without it. */
  cancel(id?: string): Promise<void>;
  /** Reports each tap once, including the one that launched the app. */
  onOpen(handler: (payload: NotificationPayload) => void): Unsubscribe;
  /** False if Android may deliver late for lack of the exact-alarm permission. */
  canScheduleExactly(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
}

/** `unavailable`: no model on this device. `unsupported`: none for this language pair. */
export type TranslationAvailability =
  'installed' | 'notInstalled' | 'unsupported' | 'unavailable';

/** Languages are BCP 47 tags. */
export interface Translator {
  getAvailability(
    sourceLang: string,
    targetLang: string,
  ): Promise<TranslationAvailability>;
  /** Returns one result per text, null for each text that failed. */
  translateBatch(
    texts: string[],
    sourceLang: string,
    targetLang: string,
  ): Promise<Array<string | null>>;
  openLanguageSettings(): Promise<void>;
}

export interface Speech {
  /** Resolves when the speech ends or is stopped. `lang` is a BCP 47 tag. */
  speak(text: string, lang: string): Promise<void>;
  stop(): Promise<void>;
}

export interface SharedFile {
  /** Must not contain a path separator. */
  fileName: string;
  mimeType: string;
  text: string;
}

export type PickedFile =
  | {status: 'picked'; text: string}
  | {status: 'cancelled' | 'tooLarge' | 'unreadable'};

/** A share sheet that the user dismisses resolves normally. */
export interface Sharing {
  shareLink(title: string, url: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Reads the chosen file as UTF-8, unless it exceeds `maxBytes`. */
  pickTextFile(maxBytes: number): Promise<PickedFile>;
}

export interface Links {
  /** Rejects unless `url` is http or https. */
  openUrl(url: string): Promise<void>;
  /** Opens walking directions in the user's maps app. */
  openDirections(destination: Coordinate, label: string): Promise<void>;
}
