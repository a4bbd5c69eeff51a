import {
  AUDIO_RELEASE_DELAY_MS,
  createExpoSpeech,
  SPEECH_START_TIMEOUT_MS,
  WORD_TIMEOUT_MS,
} from '../../../src/services/device/expoSpeech';

const buildVoice = (identifier, language) => ({
  identifier,
  name: identifier,
  language,
  quality: 'Default',
});

const ANDROID_VOICES = [
  buildVoice('de-de-x-deb-local', 'de-DE'),
  buildVoice('en-au-x-aua-local', 'en-AU'),
  buildVoice('en-US-language', 'en-US'),
  buildVoice('en-us-x-iob-network', 'en-US'),
  buildVoice('en-us-x-iob-local', 'en-US'),
  buildVoice('fr-fr-x-vlf-network', 'fr-FR'),
  buildVoice('nb-no-x-cfl-local', 'nb-NO'),
];
const IOS = {
  platform: 'ios',
  voices: [buildVoice('com.apple.speech.synthesis.voice.BadNews', 'en-US')],
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Starts an utterance on a German phone. The engine emits only what the test calls. */
async function startSpeaking({
  language = 'en',
  platform = 'android',
  region = 'DE',
  voices = ANDROID_VOICES,
} = {}) {
  const library = {getAvailableVoicesAsync: async () => voices, speak: jest.fn(), stop: jest.fn()};
  const audio = {
    setAudioModeAsync: jest.fn(async () => {}),
    setIsAudioActiveAsync: jest.fn(async () => {}),
  };
  const speech = createExpoSpeech({speech: library, audio, platform, region});
  const controller = new AbortController();
  const utterance = {text: 'An old fort.', language, rate: 1.25, onWordStart: jest.fn()};
  const outcome = speech.speak(utterance, controller.signal);
  await jest.advanceTimersByTimeAsync(0);
  const getOptions = () => library.speak.mock.lastCall[1];
  return {library, audio, speech, controller, utterance, outcome, getOptions};
}

describe('the voice', () => {
  test('on Android is an offline one of the text’s language, with a bare language code', async () => {
    const {getOptions} = await startSpeaking();
    expect(getOptions()).toMatchObject({voice: 'en-us-x-iob-local', language: 'en', rate: 1.25});
  });

  test('has the accent of the user’s region', async () => {
    const {getOptions} = await startSpeaking({region: 'AU'});
    expect(getOptions().voice).toBe('en-au-x-aua-local');
  });

  test('on iOS is the system’s choice for the language, never a novelty voice', async () => {
    const {getOptions} = await startSpeaking(IOS);
    expect(getOptions().language).toBe('en-US');
    expect(getOptions().voice).toBeUndefined();
  });

  test('is found where the engine names the language differently', async () => {
    const {getOptions} = await startSpeaking({language: 'no'});
    expect(getOptions().voice).toBe('nb-no-x-cfl-local');
  });

  test('is unavailable for a language that only a server speaks', async () => {
    const {outcome} = await startSpeaking({language: 'fr'});
    expect(await outcome).toBe('voiceUnavailable');
  });

  test('that is listed but not downloaded gives way to the next', async () => {
    const {getOptions} = await startSpeaking();
    getOptions().onError(new Error());
    await jest.advanceTimersByTimeAsync(0);
    expect(getOptions().voice).toBe('en-au-x-aua-local');
  });
});

describe('an utterance', () => {
  test('reports each word', async () => {
    const {getOptions, utterance} = await startSpeaking();
    getOptions().onBoundary({charIndex: 3, charLength: 3});
    expect(utterance.onWordStart).toHaveBeenCalledWith(3);
  });

  test('that is aborted counts as stopped, even when iOS reports it done', async () => {
    const {getOptions, controller, library, outcome} = await startSpeaking(IOS);
    controller.abort();
    getOptions().onDone();
    expect(await outcome).toBe('stopped');
    expect(library.stop).toHaveBeenCalledTimes(1);
  });

  test('that is aborted reports no late word', async () => {
    const {getOptions, controller, utterance} = await startSpeaking();
    controller.abort();
    getOptions().onBoundary({charIndex: 3, charLength: 3});
    expect(utterance.onWordStart).not.toHaveBeenCalled();
  });

  test('that the engine never starts fails', async () => {
    const {outcome} = await startSpeaking();
    await jest.advanceTimersByTimeAsync(SPEECH_START_TIMEOUT_MS);
    expect(await outcome).toBe('failed');
  });

  test('that a call halts on iOS counts as stopped', async () => {
    const {getOptions, outcome} = await startSpeaking(IOS);
    getOptions().onStart();
    getOptions().onBoundary({charIndex: 0, charLength: 2});
    await jest.advanceTimersByTimeAsync(WORD_TIMEOUT_MS);
    expect(await outcome).toBe('stopped');
  });

  test('that has finished never stops the next one', async () => {
    const {getOptions, library} = await startSpeaking(IOS);
    getOptions().onDone();
    getOptions().onBoundary({charIndex: 7, charLength: 4});
    await jest.advanceTimersByTimeAsync(WORD_TIMEOUT_MS);
    expect(library.stop).not.toHaveBeenCalled();
  });

  test('that has started may outlast the start timeout', async () => {
    const {getOptions, outcome} = await startSpeaking();
    getOptions().onStart();
    await jest.advanceTimersByTimeAsync(2 * SPEECH_START_TIMEOUT_MS);
    getOptions().onDone();
    expect(await outcome).toBe('finished');
  });
});

describe('the audio session', () => {
  test('plays on the lock screen and with the silent switch on', async () => {
    const {audio} = await startSpeaking(IOS);
    expect(audio.setAudioModeAsync).toHaveBeenCalledWith(
      expect.objectContaining({playsInSilentMode: true, shouldPlayInBackground: true}),
    );
  });

  test('is left alone on Android, where setting it turns the speakerphone on', async () => {
    const {audio} = await startSpeaking();
    expect(audio.setAudioModeAsync).not.toHaveBeenCalled();
  });

  test('is released after the last utterance', async () => {
    const {audio, getOptions} = await startSpeaking(IOS);
    getOptions().onDone();
    await jest.advanceTimersByTimeAsync(AUDIO_RELEASE_DELAY_MS);
    expect(audio.setIsAudioActiveAsync).toHaveBeenLastCalledWith(false);
  });

  test('stays active when one utterance replaces another', async () => {
    const {audio, speech, controller, utterance} = await startSpeaking(IOS);
    controller.abort();
    speech.speak(utterance, new AbortController().signal);
    await jest.advanceTimersByTimeAsync(2 * AUDIO_RELEASE_DELAY_MS);
    expect(audio.setIsAudioActiveAsync).not.toHaveBeenCalledWith(false);
  });

  test('that iOS refuses during a call fails the utterance', async () => {
    const {audio, speech, controller, utterance} = await startSpeaking(IOS);
    controller.abort();
    audio.setIsAudioActiveAsync.mockRejectedValue(new Error('Session activation failed'));
    expect(await speech.speak(utterance, new AbortController().signal)).toBe('failed');
  });
});
