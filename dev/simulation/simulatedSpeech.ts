import type {Speech, SpeechOutcome, Utterance} from '../../src/services/device/speech';

const CHARACTERS_PER_SECOND = 15;

/** Makes no sound, and reports words at the pace of a voice. */
export function createSimulatedSpeech(): Speech {
  return {
    speak: ({text, rate, onWordStart}: Utterance, signal) =>
      new Promise<SpeechOutcome>(resolve => {
        const words = [...text.matchAll(/\S+\s*/g)];
        let wordTimer: ReturnType<typeof setTimeout> | undefined;

        function speakWord(wordIndex: number): void {
          const word = words[wordIndex];
          if (signal.aborted || !word) {
            resolve(signal.aborted ? 'stopped' : 'finished');
            return;
          }
          const durationMs = (word[0].length / (CHARACTERS_PER_SECOND * rate)) * 1000;
          wordTimer = setTimeout(() => speakWord(wordIndex + 1), durationMs);
          onWordStart?.(word.index);
        }

        signal.addEventListener('abort', () => {
          clearTimeout(wordTimer);
          resolve('stopped');
        });
        speakWord(0);
      }),
  };
}
