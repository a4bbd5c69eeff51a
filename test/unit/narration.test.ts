import {createSimulation} from '../../dev/simulation/createSimulation';
import {
  createTimeline,
  groupParagraphs,
  MAX_UTTERANCE_LENGTH,
} from '../../src/domain/narration/timeline';
import {startGuidance, stopGuidance} from '../../src/redux/actions/guidanceActions';
import {refreshPermissions} from '../../src/redux/actions/permissionActions';
import {PAUSED_SESSION_TIMEOUT_MS} from '../../src/redux/effects/narrationEffects';
import {
  narrationClosed,
  narrationOpened,
  narrationPaused,
  narrationPlayed,
  narrationRateChanged,
  narrationSkipped,
} from '../../src/redux/slices/narrationSlice';
import {createAppStore} from '../../src/redux/store';
import {FakeSpeech} from '../fakes/FakeSpeech';
import {FakeSqlite} from '../fakes/FakeSqlite';
import {buildPlace} from '../support/builders';
import {buildRoute} from '../support/routeBuilders';
import {advanceTime, installFakeTimers} from '../support/storeHarness';

const PLACE = buildPlace({name: 'Old Fort'});
const STORY = 'The fort was built in 1672. It has five bastions.\n\nA gun fires at noon.';
/** Each sentence takes 3 s at 15 characters a second. */
const NUMBERED_STORY = Array.from(
  {length: 20},
  (_, index) => `Sentence ${index + 10} of the tale lasts three seconds.`,
).join(' ');

installFakeTimers();

/** Builds the store without any view, as it runs while the screen is locked. */
async function startNarration(text = STORY, language = 'en') {
  const speech = new FakeSpeech();
  const {services} = createSimulation('', {speech, sqlite: new FakeSqlite()});
  services.language = 'de';
  services.api.fetchRoute = async () => ({kind: 'ok', value: buildRoute([0, 0], [0, 200])});
  services.api.fetchSources = async placeId => ({
    kind: 'ok',
    value: {
      sources: [
        {
          ...PLACE.summary,
          id: 'story',
          placeId,
          title: PLACE.name,
          text,
          language,
          fetchedAt: PLACE.fetchedAt,
        },
      ],
      hasPendingSources: false,
    },
  });
  const store = createAppStore(services);

  async function dispatch(action) {
    store.dispatch(action);
    await advanceTime();
  }

  async function endUtterance(outcome) {
    speech.endUtterance(outcome);
    await advanceTime();
  }

  await dispatch(narrationOpened(PLACE));
  return {
    speech,
    dispatch,
    endUtterance,
    getStatus: () => store.getState().narration.status,
    getNotification: () => services.backgroundSession.notifications.get('narration'),
    async listenToEnd() {
      while (speech.current) {
        await endUtterance();
      }
    },
  };
}

describe('reading', () => {
  test('goes sentence by sentence to the end', async () => {
    const {speech, listenToEnd, getStatus} = await startNarration();
    await listenToEnd();
    expect(speech.getTexts()).toEqual([
      'The fort was built in 1672.',
      'It has five bastions.',
      'A gun fires at noon.',
    ]);
    expect(getStatus()).toBe('finished');
  });

  test('an English story on a German phone asks for an English voice', async () => {
    const {speech} = await startNarration();
    expect(speech.current.language).toBe('en');
  });

  test.each([
    ['sentences', 'The walls are old. '.repeat(632)],
    ['one sentence', 'walls '.repeat(2000)],
    ['text without spaces', `城${'𠮷'.repeat(6000)}`],
  ])('12,000 characters of %s are read whole, in parts that an engine accepts', async (_, text) => {
    const {speech, listenToEnd} = await startNarration(text);
    await listenToEnd();
    const isAcceptable = part => part.length <= MAX_UTTERANCE_LENGTH && part.isWellFormed();
    expect(speech.getTexts().join('').replaceAll(' ', '')).toBe(text.replaceAll(' ', ''));
    expect(speech.getTexts().every(isAcceptable)).toBe(true);
  });

  test('paragraphs follow the line breaks', () => {
    const paragraphs = groupParagraphs(createTimeline(STORY, 'en'));
    expect(paragraphs.map(sentences => sentences.length)).toEqual([2, 1]);
  });

  test('opening the same place again does not restart it', async () => {
    const {speech, dispatch} = await startNarration();
    await dispatch(narrationOpened({...PLACE}));
    expect(speech.utterances).toHaveLength(1);
  });

  test('opening the same place while it is paused resumes it', async () => {
    const {speech, dispatch} = await startNarration();
    speech.reachWord('built');
    await dispatch(narrationPaused());
    await dispatch(narrationOpened(PLACE));
    expect(speech.current.text).toBe('built in 1672.');
  });

  test('opening another place starts its story from the beginning', async () => {
    const {speech, dispatch, endUtterance} = await startNarration();
    await endUtterance();
    await dispatch(narrationOpened(buildPlace({id: 'osm:n2'})));
    expect(speech.current.text).toBe('The fort was built in 1672.');
  });
});

describe('controls', () => {
  test('play after pause resumes at the current word', async () => {
    const {speech, dispatch} = await startNarration();
    speech.reachWord('built');
    await dispatch(narrationPaused());
    expect(speech.current).toBeNull();
    await dispatch(narrationPlayed());
    expect(speech.current.text).toBe('built in 1672.');
  });

  test('a new speed applies from the current word', async () => {
    const {speech, dispatch} = await startNarration();
    speech.reachWord('built');
    await dispatch(narrationRateChanged(1.5));
    expect(speech.current).toMatchObject({text: 'built in 1672.', rate: 1.5});
  });

  test.each([
    [1, 'Sentence 15'],
    [0.8, 'Sentence 14'],
  ])('at speed %d, 15 s forward reaches "%s"', async (rate, expectedText) => {
    const {speech, dispatch} = await startNarration(NUMBERED_STORY);
    await dispatch(narrationRateChanged(rate));
    await dispatch(narrationSkipped(15));
    expect(speech.current.text).toContain(expectedText);
  });

  test('15 s back stops at the start', async () => {
    const {speech, dispatch, endUtterance} = await startNarration();
    await endUtterance();
    await dispatch(narrationSkipped(-15));
    expect(speech.current.text).toBe('The fort was built in 1672.');
  });

  test('15 s forward beyond the end finishes the story', async () => {
    const {dispatch, getStatus} = await startNarration();
    await dispatch(narrationSkipped(15));
    expect(getStatus()).toBe('finished');
  });

  test('play after the end starts again', async () => {
    const {speech, dispatch, listenToEnd} = await startNarration();
    await listenToEnd();
    await dispatch(narrationPlayed());
    expect(speech.current.text).toBe('The fort was built in 1672.');
  });
});

describe('interruptions', () => {
  async function interruptWithGuidance({speech, dispatch}) {
    speech.reachWord('built');
    await dispatch(refreshPermissions());
    await dispatch(startGuidance(PLACE));
  }

  test('a guidance prompt interrupts the story, which resumes at the same word', async () => {
    const narration = await startNarration();
    await interruptWithGuidance(narration);
    expect(narration.speech.current.text).toMatch(/^Walking to Old Fort/);
    await narration.endUtterance();
    expect(narration.speech.current.text).toBe('built in 1672.');
  });

  test('a story paused during a prompt lets the prompt finish, and stays paused', async () => {
    const narration = await startNarration();
    await interruptWithGuidance(narration);
    await narration.dispatch(narrationPaused());
    expect(narration.speech.current.text).toMatch(/^Walking to Old Fort/);
    await narration.endUtterance();
    expect(narration.speech.current).toBeNull();
  });

  test('stopping guidance during a prompt resumes the story', async () => {
    const narration = await startNarration();
    await interruptWithGuidance(narration);
    await narration.dispatch(stopGuidance());
    expect(narration.speech.current.text).toBe('built in 1672.');
  });

  test('the story pauses when the system stops the voice', async () => {
    const {endUtterance, getStatus} = await startNarration();
    await endUtterance('stopped');
    expect(getStatus()).toBe('paused');
  });

  test('play after a failure continues where the voice failed', async () => {
    const {speech, dispatch, endUtterance} = await startNarration();
    await endUtterance();
    await endUtterance('failed');
    await dispatch(narrationPlayed());
    expect(speech.current.text).toBe('It has five bastions.');
  });
});

describe('the lock screen', () => {
  const findControl = (notification, expectedLabel) =>
    notification.controls.find(({label}) => label === expectedLabel);

  test('its controls pause and resume the story', async () => {
    const {getNotification, getStatus} = await startNarration();
    findControl(getNotification(), 'Pause').onPress();
    expect(getStatus()).toBe('paused');
    findControl(getNotification(), 'Play').onPress();
    expect(getStatus()).toBe('playing');
  });

  test('the background session ends with the story', async () => {
    const {getNotification, listenToEnd} = await startNarration();
    await listenToEnd();
    expect(getNotification()).toBeUndefined();
  });

  test('the background session ends when the player is closed', async () => {
    const {getNotification, dispatch} = await startNarration();
    await dispatch(narrationClosed());
    expect(getNotification()).toBeUndefined();
  });

  test('the background session ends after a long pause', async () => {
    const {getNotification, dispatch} = await startNarration();
    await dispatch(narrationPaused());
    await advanceTime(PAUSED_SESSION_TIMEOUT_MS);
    expect(getNotification()).toBeUndefined();
  });
});
