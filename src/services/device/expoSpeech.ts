import type * as ExpoAudio from 'expo-audio';
import type * as ExpoSpeech from 'expo-speech';
import {resolveWithin} from '../resolveWithin';
import {findOfflineVoices, getPrimarySubtag} from './offlineVoices';
import type {Speech, SpeechOutcome, Utterance} from './speech';

/** expo-speech emits no event when its native `speak` throws or the engine has shut down. */
export const SPEECH_START_TIMEOUT_MS = 10_000;
/** A call or Siri halts an iOS utterance without an event, and the words then stop coming. */
export const WORD_TIMEOUT_MS = 15_000;

/** Outlasts the gap between two sentences, in which other apps' audio must stay ducked. */
export const AUDIO_RELEASE_DELAY_MS = 1500;

interface ExpoSpeechOptions {
  speech: Pick<typeof ExpoSpeech, 'getAvailableVoicesAsync' | 'speak' | 'stop'>;
  audio: Pick<typeof ExpoAudio, 'setAudioModeAsync' | 'setIsAudioActiveAsync'>;
  platform: string;
  /** The ISO 3166 code of the phone's region, which selects the accent. */
  region: string | null;
}

export function createExpoSpeech({speech, audio, platform, region}: ExpoSpeechOptions): Speech {
  // On Android, expo-audio does nothing for speech, and switches a call to the loudspeaker.
  const hasAudioSession = platform === 'ios';
  const workingVoices = new Map<string, ExpoSpeech.Voice>();
  let utteranceCount = 0;
  let releaseTimer: ReturnType<typeof setTimeout> | undefined;

  /** expo-speech sets no iOS audio category, and the default one is silent on the lock screen. */
  async function acquireAudioSession(): Promise<void> {
    if (!hasAudioSession) {
      return;
    }
    utteranceCount++;
    clearTimeout(releaseTimer);
    await audio.setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'duckOthers',
    });
    await audio.setIsAudioActiveAsync(true);
  }

  function releaseAudioSession(): void {
    if (hasAudioSession && --utteranceCount === 0) {
      releaseTimer = setTimeout(
        // iOS refuses while other audio of the app plays, and then nothing needs releasing.
        () => audio.setIsAudioActiveAsync(false).catch(() => undefined),
        AUDIO_RELEASE_DELAY_MS,
      );
    }
  }

  /**
   * iOS picks the user's own voice for a language tag, where an identifier could name a novelty
   * voice. Android parses `language` as a bare code and needs the identifier to stay offline.
   */
  function getVoiceOptions({language, identifier}: ExpoSpeech.Voice): ExpoSpeech.SpeechOptions {
    return platform === 'ios'
      ? {language}
      : {language: getPrimarySubtag(language), voice: identifier};
  }

  function speakWithVoice(
    {text, rate, onWordStart}: Utterance,
    voice: ExpoSpeech.Voice,
    signal: AbortSignal,
  ): Promise<SpeechOutcome | 'voiceFailed'> {
    return new Promise(resolve => {
      let isSettled = false;
      let timer = setTimeout(() => stopEngine('failed'), SPEECH_START_TIMEOUT_MS);
      const handleAbort = (): void => stopEngine('stopped');

      function settle(outcome: SpeechOutcome | 'voiceFailed'): void {
        isSettled = true;
        clearTimeout(timer);
        signal.removeEventListener('abort', handleAbort);
        resolve(outcome);
      }

      /** Settles first, since iOS can report a stopped utterance as done. */
      function stopEngine(outcome: SpeechOutcome): void {
        settle(outcome);
        speech.stop();
      }

      function handleWordStart({charIndex}: {charIndex: number}): void {
        if (isSettled) {
          return;
        }
        if (platform === 'ios') {
          clearTimeout(timer);
          timer = setTimeout(() => stopEngine('stopped'), WORD_TIMEOUT_MS);
        }
        onWordStart?.(charIndex);
      }

      signal.addEventListener('abort', handleAbort);
      speech.speak(text, {
        ...getVoiceOptions(voice),
        rate,
        onStart: () => clearTimeout(timer),
        onBoundary: handleWordStart,
        onDone: () => settle('finished'),
        onStopped: () => settle('stopped'),
        onError: () => settle('voiceFailed'),
      });
    });
  }

  /** Android also lists voices that are not downloaded, which fail only when they speak. */
  async function speakWithFirstWorkingVoice(
    utterance: Utterance,
    signal: AbortSignal,
  ): Promise<SpeechOutcome> {
    const {language} = utterance;
    const workingVoice = workingVoices.get(language);
    const voices = workingVoice
      ? [workingVoice]
      : findOfflineVoices(
          await resolveWithin(speech.getAvailableVoicesAsync(), SPEECH_START_TIMEOUT_MS, []),
          language,
          region,
        );

    for (const voice of voices) {
      const outcome = signal.aborted ? 'stopped' : await speakWithVoice(utterance, voice, signal);
      if (outcome === 'finished') {
        workingVoices.set(language, voice);
      }
      if (outcome !== 'voiceFailed') {
        return outcome;
      }
    }
    workingVoices.delete(language);
    return workingVoice ? 'failed' : 'voiceUnavailable';
  }

  return {
    async speak(utterance, signal) {
      try {
        await acquireAudioSession();
        return await speakWithFirstWorkingVoice(utterance, signal);
      } catch {
        // iOS refuses the audio session during a call.
        return 'failed';
      } finally {
        releaseAudioSession();
      }
    },
  };
}
