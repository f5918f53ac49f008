import type {Speech} from '../../app/services/platform/integrations';
import {flushEvents} from './flushEvents';

interface SpeechHarness {
  speech: Speech;
  /** Lets the current utterance reach its end. */
  finishUtterance(): void;
}

export function describeSpeechContract(
  createHarness: () => SpeechHarness,
): void {
  describe('Speech contract', () => {
    it('resolves only when the utterance ends', async () => {
      const {speech, finishUtterance} = createHarness();
      const onEnd = jest.fn();
      const utterance = speech.speak('A Roman temple.', 'en').then(onEnd);
      await flushEvents();
      expect(onEnd).not.toHaveBeenCalled();
      finishUtterance();
      await utterance;
    });

    it('resolves when the utterance is stopped', async () => {
      const {speech} = createHarness();
      const utterance = speech.speak('A Roman temple.', 'en');
      await speech.stop();
      await expect(utterance).resolves.toBeUndefined();
    });
  });
}
