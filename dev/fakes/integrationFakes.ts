import type {
  Links,
  PickedFile,
  Sharing,
  Speech,
} from '../../app/services/platform/integrations';
import type {Recorder} from './createRecorder';
import type {FakeProcess} from './FakeProcess';

const SPEECH_MS_PER_CHARACTER = 60;

/** Stands in for the system's document picker. */
export type PickFile = () => Promise<PickedFile>;

export function createFakeSpeech(
  appProcess: FakeProcess,
  {record}: Recorder,
): Speech {
  let endUtterance = () => {};
  return {
    speak(text, lang) {
      endUtterance();
      record(records => {
        records.utterances.push({text, lang});
        records.isSpeaking = true;
      });
      return new Promise(resolve => {
        const cancelTimer = appProcess.startTimer(
          () => endUtterance(),
          text.length * SPEECH_MS_PER_CHARACTER,
        );
        endUtterance = () => {
          cancelTimer();
          record(records => (records.isSpeaking = false));
          resolve();
        };
      });
    },
    stop: async () => endUtterance(),
  };
}

export function createFakeSharing(
  {record}: Recorder,
  pickFile: PickFile,
): Sharing {
  return {
    shareLink: async (title, url) =>
      record(records => records.sharedLinks.push({title, url})),
    async shareFile(file) {
      if (/[/\\]/.test(file.fileName)) {
        throw new Error(`fileName ${file.fileName} contains a path separator`);
      }
      record(records => records.sharedFiles.push(file));
    },
    async pickTextFile(maxBytes) {
      const file = await pickFile();
      return file.status === 'picked' &&
        new TextEncoder().encode(file.text).length > maxBytes
        ? {status: 'tooLarge'}
        : file;
    },
  };
}

export function createFakeLinks({record}: Recorder): Links {
  return {
    async openUrl(url) {
      if (!/^https?:\/\//i.test(url)) {
        throw new Error(`url ${url} is not http or https`);
      }
      record(records => records.openedUrls.push(url));
    },
    openDirections: async (destination, label) =>
      record(records => records.openedDirections.push({destination, label})),
  };
}
