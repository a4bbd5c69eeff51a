import type {Speech, SpeechOutcome, Utterance} from './device/speech';

/** Shares one voice between guidance and narration. A prompt always comes first. */
export interface SpeechArbiter {
  speakPrompt(utterance: Utterance, signal: AbortSignal): Promise<SpeechOutcome>;
  /** Waits for the current prompt. `interrupted` means that a prompt cut the utterance short. */
  speakNarration(utterance: Utterance, signal: AbortSignal): Promise<SpeechOutcome | 'interrupted'>;
}

export function createSpeechArbiter(speech: Speech): SpeechArbiter {
  const activePrompts = new Set<Promise<SpeechOutcome>>();
  let narrationController: AbortController | undefined;

  return {
    async speakPrompt(utterance, signal) {
      narrationController?.abort();
      const prompt = speech.speak(utterance, signal);
      activePrompts.add(prompt);
      const outcome = await prompt;
      activePrompts.delete(prompt);
      return outcome;
    },

    async speakNarration(utterance, signal) {
      while (activePrompts.size > 0) {
        await Promise.all(activePrompts);
      }
      if (signal.aborted) {
        return 'stopped';
      }
      const controller = new AbortController();
      const forwardAbort = (): void => controller.abort();
      narrationController = controller;
      signal.addEventListener('abort', forwardAbort);
      const outcome = await speech.speak(utterance, controller.signal);
      signal.removeEventListener('abort', forwardAbort);
      return outcome === 'stopped' && controller.signal.aborted && !signal.aborted
        ? 'interrupted'
        : outcome;
    },
  };
}
