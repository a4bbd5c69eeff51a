import {getPrimarySubtag} from '../../src/services/device/offlineVoices';
import type {Speech, SpeechOutcome, Utterance} from '../../src/services/device/speech';
import {createSimulatedSpeech} from '../simulation/simulatedSpeech';

function findLocalVoice(language: string): SpeechSynthesisVoice | undefined {
  return speechSynthesis
    .getVoices()
    .find(
      voice => voice.localService && getPrimarySubtag(voice.lang) === getPrimarySubtag(language),
    );
}

function speakWithVoice(
  {text, rate, onWordStart}: Utterance,
  voice: SpeechSynthesisVoice,
  signal: AbortSignal,
): Promise<SpeechOutcome> {
  return new Promise(resolve => {
    function handleAbort(): void {
      utterance.onboundary = null;
      settle('stopped');
      speechSynthesis.cancel();
    }

    function settle(outcome: SpeechOutcome): void {
      signal.removeEventListener('abort', handleAbort);
      resolve(outcome);
    }

    const utterance = Object.assign(new SpeechSynthesisUtterance(text), {voice, rate});
    utterance.onboundary = event => onWordStart?.(event.charIndex);
    utterance.onend = () => settle('finished');
    utterance.onerror = () => settle('failed');
    signal.addEventListener('abort', handleAbort);
    speechSynthesis.speak(utterance);
  });
}

/** Speaks through the browser, and advances silently where it has no voice, as when headless. */
export function createBrowserSpeech(): Speech {
  const silentSpeech = createSimulatedSpeech();
  // The first call starts loading the voices.
  speechSynthesis.getVoices();
  return {
    speak(utterance, signal) {
      const voice = findLocalVoice(utterance.language);
      return voice && !signal.aborted
        ? speakWithVoice(utterance, voice, signal)
        : silentSpeech.speak(utterance, signal);
    },
  };
}
