import {EventType} from '@notifee/react-native/dist/types/Notification';
import {
  AndroidImportance,
  AndroidVisibility,
} from '@notifee/react-native/dist/types/NotificationAndroid';
import validateAndroidNotification from '@notifee/react-native/dist/validators/validateAndroidNotification';
import validateIOSNotification from '@notifee/react-native/dist/validators/validateIOSNotification';
import {SERVICE_START_TIMEOUT_MS} from '../../../src/services/device/foregroundService';
import {createNotifeeBackgroundSession} from '../../../src/services/device/notifeeBackgroundSession';

const NOTIFICATION = {
  title: 'Old Fort',
  body: 'Audio tour',
  controls: [{label: 'Pause', onPress: () => {}}],
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const flushCalls = () => jest.advanceTimersByTimeAsync(0);

function createSession() {
  const backgroundActions = {
    start: jest.fn(async task => {
      task();
    }),
    stop: jest.fn(async () => {}),
  };
  const notifee = {
    cancelNotification: jest.fn(async () => {}),
    createChannel: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    requestPermission: jest.fn(async () => {}),
    setNotificationCategories: jest.fn(async () => {}),
  };
  const session = createNotifeeBackgroundSession({
    backgroundActions,
    notifee: {default: notifee, AndroidImportance, AndroidVisibility, EventType},
    platform: 'android',
  });
  return {
    backgroundActions,
    notifee,
    showActivity(activity, notification = NOTIFICATION) {
      session.showActivity(activity, notification);
      return flushCalls();
    },
    endActivity(activity) {
      session.endActivity(activity);
      return flushCalls();
    },
    getServiceTypes: () =>
      backgroundActions.start.mock.calls.map(([, options]) => options.foregroundServiceType),
    pressControl: (id, pressAction) =>
      notifee.onBackgroundEvent.mock.lastCall[0]({
        type: EventType.ACTION_PRESS,
        detail: {notification: {id}, pressAction},
      }),
  };
}

describe('the foreground service', () => {
  test('of narration needs no location permission', async () => {
    const {showActivity, getServiceTypes} = createSession();
    await showActivity('narration');
    expect(getServiceTypes()).toEqual([['mediaPlayback']]);
  });

  test('gains the location type when guidance joins narration', async () => {
    const {showActivity, getServiceTypes} = createSession();
    await showActivity('narration');
    await showActivity('guidance');
    expect(getServiceTypes()[1]).toEqual(['mediaPlayback', 'location']);
  });

  test('is not restarted when guidance ends during narration, which may be in the background', async () => {
    const {showActivity, endActivity, backgroundActions} = createSession();
    await showActivity('guidance');
    await showActivity('narration');
    await endActivity('guidance');
    expect(backgroundActions.start).toHaveBeenCalledTimes(1);
    expect(backgroundActions.stop).not.toHaveBeenCalled();
  });

  test('stops with the last activity', async () => {
    const {showActivity, endActivity, backgroundActions} = createSession();
    await showActivity('guidance');
    await endActivity('guidance');
    expect(backgroundActions.stop).toHaveBeenCalledTimes(1);
  });

  test('is not stopped before it has reached the foreground', async () => {
    const {showActivity, endActivity, backgroundActions} = createSession();
    backgroundActions.start.mockImplementation(async () => {});
    await showActivity('guidance');
    await endActivity('guidance');
    expect(backgroundActions.stop).not.toHaveBeenCalled();
    backgroundActions.start.mock.lastCall[0]();
    await flushCalls();
    expect(backgroundActions.stop).toHaveBeenCalledTimes(1);
  });

  test('whose task never runs is still stopped in the end', async () => {
    const {showActivity, endActivity, backgroundActions} = createSession();
    backgroundActions.start.mockImplementation(async () => {});
    await showActivity('guidance');
    await jest.advanceTimersByTimeAsync(SERVICE_START_TIMEOUT_MS);
    await endActivity('guidance');
    expect(backgroundActions.stop).toHaveBeenCalledTimes(1);
  });

  test('that Android refused is started at the next change', async () => {
    const {showActivity, backgroundActions} = createSession();
    backgroundActions.start.mockRejectedValueOnce(
      new Error('startForegroundService() not allowed'),
    );
    await showActivity('narration');
    await showActivity('narration');
    expect(backgroundActions.start).toHaveBeenCalledTimes(2);
  });

  test('does not wait for the answer to the notification prompt', async () => {
    const {showActivity, endActivity, backgroundActions, notifee} = createSession();
    notifee.requestPermission.mockReturnValue(new Promise(() => {}));
    await showActivity('narration');
    await endActivity('narration');
    expect(backgroundActions.stop).toHaveBeenCalledTimes(1);
  });
});

describe('the notification', () => {
  test('passes notifee’s own validation on both platforms', async () => {
    const {showActivity, notifee} = createSession();
    await showActivity('narration');
    const {android, ios} = notifee.displayNotification.mock.lastCall[0];
    expect(validateAndroidNotification(android)).toMatchObject({ongoing: true});
    expect(validateIOSNotification(ios)).toMatchObject({interruptionLevel: 'passive'});
  });

  test('shows markup in a name as text on Android', async () => {
    const {showActivity, notifee} = createSession();
    await showActivity('narration', {...NOTIFICATION, title: '<b>Rock & Roll'});
    expect(notifee.displayNotification.mock.lastCall[0].title).toBe('&lt;b>Rock &amp; Roll');
  });

  test('has its controls in its iOS category', async () => {
    const {showActivity, notifee} = createSession();
    await showActivity('narration');
    const {categoryId} = notifee.displayNotification.mock.lastCall[0].ios;
    expect(notifee.setNotificationCategories).toHaveBeenLastCalledWith([
      {id: categoryId, actions: [{id: '0', title: 'Pause'}]},
    ]);
  });

  test('runs a control that is pressed on the lock screen', async () => {
    const {showActivity, pressControl, notifee} = createSession();
    const onPress = jest.fn();
    await showActivity('narration', {
      ...NOTIFICATION,
      controls: [...NOTIFICATION.controls, {label: 'Stop', onPress}],
    });
    const {id, android} = notifee.displayNotification.mock.lastCall[0];
    await pressControl(id, android.actions[1].pressAction);
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('is removed when its activity ends', async () => {
    const {showActivity, endActivity, notifee} = createSession();
    await showActivity('narration');
    notifee.cancelNotification.mockClear();
    await endActivity('narration');
    expect(notifee.cancelNotification).toHaveBeenCalledWith('narration');
  });

  test('of an earlier process is removed at launch', () => {
    const {notifee} = createSession();
    expect(notifee.cancelNotification.mock.calls.flat()).toEqual(['guidance', 'narration']);
  });
});
