import {AccessibilityInfo} from 'react-native';
import {createSimulation} from '../../../dev/simulation/createSimulation';
import {startGuidance, stopGuidance} from '../../../src/redux/actions/guidanceActions';
import {refreshPermissions} from '../../../src/redux/actions/permissionActions';
import {settingsChanged} from '../../../src/redux/slices/settingsSlice';
import {createAppStore} from '../../../src/redux/store';
import {FakeSpeech} from '../../fakes/FakeSpeech';
import {FakeSqlite} from '../../fakes/FakeSqlite';
import {buildCoordinate, buildPlace, ORIGIN} from '../../support/builders';
import {buildRoute} from '../../support/routeBuilders';
import {advanceTime, installFakeTimers} from '../../support/storeHarness';

const PLACE = buildPlace({name: 'Old Fort', eastM: -100, northM: 100});
const ROUTE = buildRoute([0, 0], [0, 100, 'left', 'Rampart Street'], [-100, 100]);

installFakeTimers();
beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

/** Builds the store without any view, as it runs while the screen is locked. */
async function startSession({
  voice = true,
  deviceState = {},
  routeResult = {kind: 'ok', value: ROUTE},
} = {}) {
  const speech = new FakeSpeech();
  const {device, services} = createSimulation('', {speech, sqlite: new FakeSqlite()});
  device.updateState({...ORIGIN, ...deviceState});
  services.api.fetchRoute = jest.fn(async () => routeResult);
  jest.spyOn(services.location, 'watchPosition');
  const store = createAppStore(services);
  store.dispatch(settingsChanged({voice}));
  await store.dispatch(refreshPermissions());
  store.dispatch(startGuidance(PLACE));
  await advanceTime();

  return {
    device,
    services,
    speech,
    store,
    getSession: () => store.getState().guidance,
    getNotification: () => services.backgroundSession.notifications.get('guidance'),
    async finishUtterance(outcome) {
      speech.endUtterance(outcome);
      await advanceTime();
    },
    /** Stays long enough for the position filter to accept the point. */
    async moveTo(eastM, northM) {
      device.updateState(buildCoordinate(eastM, northM));
      await advanceTime(4000);
    },
  };
}

describe('without a screen', () => {
  test('the position watch continues in the background', async () => {
    const {services} = await startSession();
    expect(services.location.watchPosition.mock.lastCall[0].continuesInBackground).toBe(true);
  });

  test('turns are spoken', async () => {
    const {speech, finishUtterance, moveTo} = await startSession();
    await finishUtterance();
    await moveTo(0, 80);
    expect(speech.current).toMatchObject({
      text: 'In 20 metres, turn left onto Rampart Street.',
      language: 'en',
    });
  });

  test('the notification names the next instruction', async () => {
    const {getNotification} = await startSession();
    expect(getNotification()).toMatchObject({
      title: 'Turn left onto Rampart Street',
      body: 'Walking to Old Fort',
    });
  });

  test('Stop on the notification cancels the session', async () => {
    const {getNotification, getSession} = await startSession();
    getNotification().controls[0].onPress();
    expect(getSession().state).toBe('cancelled');
  });

  test('the background session lasts until the arrival has been spoken', async () => {
    const {getNotification, finishUtterance, moveTo} = await startSession();
    await moveTo(-100, 100);
    expect(getNotification()).toBeDefined();
    await finishUtterance();
    expect(getNotification()).toBeUndefined();
  });
});

describe('with the voice off', () => {
  test('arrival still triggers, in silence', async () => {
    const {speech, getSession, moveTo} = await startSession({voice: false});
    await moveTo(-100, 100);
    expect(getSession().state).toBe('arrived');
    expect(speech.utterances).toEqual([]);
  });

  test('prompts go to the screen reader', async () => {
    const {moveTo} = await startSession({voice: false});
    await moveTo(0, 80);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'In 20 metres, turn left onto Rampart Street.',
    );
  });
});

describe('with the voice on', () => {
  test('a spoken prompt is not repeated by the screen reader', async () => {
    const {finishUtterance} = await startSession();
    await finishUtterance();
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });

  test('a prompt that the voice fails to speak goes to the screen reader', async () => {
    const {finishUtterance} = await startSession();
    await finishUtterance('voiceUnavailable');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringContaining('Walking to Old Fort'),
    );
  });

  test('arrival also reaches the screen reader and the hand', async () => {
    const {device, finishUtterance, moveTo} = await startSession();
    await moveTo(-100, 100);
    await finishUtterance();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'You’ve arrived at Old Fort.',
    );
    expect(device.requests).toContain('haptic:success');
  });
});

describe('the end of a session', () => {
  test('Stop releases the voice, the GPS and the background session', async () => {
    const {store, speech, device, getNotification} = await startSession();
    store.dispatch(stopGuidance());
    expect([speech.current, device.activeSensors, getNotification()]).toEqual([
      null,
      [],
      undefined,
    ]);
  });

  test.each([
    ['routeNotFound', 'routeNotFound'],
    ['routeTooLong', 'tooFar'],
    ['areaLoading', 'areaLoading'],
    ['unreachable', 'serverUnreachable'],
  ])('the API result %s is the failure %s', async (kind, expectedFailure) => {
    const {getSession} = await startSession({routeResult: {kind}});
    expect(getSession().failure).toBe(expectedFailure);
  });

  test('30 s without a signal is a failure', async () => {
    const {device, getSession} = await startSession();
    device.updateState({hasPositionSignal: false});
    await advanceTime(30_000);
    expect(getSession().failure).toBe('locationLost');
  });

  test('without the location permission it fails before any service starts', async () => {
    const deviceState = {permissions: {camera: 'granted', location: 'blocked'}};
    const {services, getSession, getNotification} = await startSession({deviceState});
    expect(getSession().failure).toBe('locationUnavailable');
    expect(services.location.watchPosition).not.toHaveBeenCalled();
    expect(getNotification()).toBeUndefined();
  });
});
