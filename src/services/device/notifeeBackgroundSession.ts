import type * as Notifee from '@notifee/react-native';
import {i18n} from '../../assets/strings/i18n';
import {palette} from '../../assets/theme/tokens';
import type {
  ActivityNotification,
  BackgroundActivity,
  BackgroundSession,
} from './backgroundSession';
import {
  type BackgroundActionsLibrary,
  createForegroundService,
  NOTIFICATION_ICON,
  type ServiceType,
} from './foregroundService';

const CHANNEL_ID = 'controls';

/** Narration omits `location`, with which Android refuses a service that lacks the permission. */
const SERVICE_TYPES: Record<BackgroundActivity, ServiceType[]> = {
  guidance: ['location', 'mediaPlayback'],
  narration: ['mediaPlayback'],
};

interface NotifeeBackgroundSessionOptions {
  backgroundActions: BackgroundActionsLibrary;
  notifee: Pick<
    typeof Notifee,
    'default' | 'AndroidImportance' | 'AndroidVisibility' | 'EventType'
  >;
  platform: string;
}

/** Call it while the entry point loads: notifee needs its background handler from the start. */
export function createNotifeeBackgroundSession({
  backgroundActions,
  notifee: {default: notifee, AndroidImportance, AndroidVisibility, EventType},
  platform,
}: NotifeeBackgroundSessionOptions): BackgroundSession {
  const service = createForegroundService(backgroundActions);
  const activities = new Map<string, ActivityNotification & {types: ServiceType[]}>();
  let serviceQueue = Promise.resolve();
  // A notification outlives a killed process, and its controls would do nothing.
  let notificationQueue: Promise<unknown> = Promise.allSettled(
    Object.keys(SERVICE_TYPES).map(id => notifee.cancelNotification(id)),
  );
  let setup: Promise<unknown> | undefined;

  async function handleEvent({type, detail}: Notifee.Event): Promise<void> {
    if (type === EventType.ACTION_PRESS) {
      const activity = activities.get(detail.notification?.id ?? '');
      activity?.controls[Number(detail.pressAction?.id)]?.onPress();
    }
  }

  /** iOS takes a notification's buttons from its category. */
  function buildCategories(): Notifee.IOSNotificationCategory[] {
    return [...activities].map(([id, {controls}]) => ({
      id,
      actions: controls.map(({label}, index) => ({id: String(index), title: label})),
    }));
  }

  /** On Android notifee parses a title and a body as HTML, and both hold names from the map. */
  function escapeText(text: string): string {
    return platform === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
  }

  function buildNotification(
    id: string,
    {title, body, controls}: ActivityNotification,
  ): Notifee.Notification {
    return {
      id,
      title: escapeText(title),
      body: escapeText(body),
      android: {
        channelId: CHANNEL_ID,
        smallIcon: NOTIFICATION_ICON,
        color: palette.teal,
        visibility: AndroidVisibility.PUBLIC,
        ongoing: true,
        autoCancel: false,
        onlyAlertOnce: true,
        pressAction: {id: 'default'},
        actions: controls.map(({label}, index) => ({
          title: label,
          pressAction: {id: String(index)},
        })),
      },
      ios: {
        categoryId: id,
        interruptionLevel: 'passive',
        foregroundPresentationOptions: {banner: false, list: true, sound: false, badge: false},
      },
    };
  }

  async function syncNotification(id: BackgroundActivity): Promise<void> {
    setup ??= Promise.allSettled([
      notifee.createChannel({
        id: CHANNEL_ID,
        name: i18n.t('common.backgroundService.channel'),
        importance: AndroidImportance.LOW,
      }),
      notifee.requestPermission({alert: true, badge: false, sound: false, carPlay: false}),
    ]);
    await setup;
    await notifee.setNotificationCategories(buildCategories());
    const activity = activities.get(id);
    await (activity
      ? notifee.displayNotification(buildNotification(id, activity))
      : notifee.cancelNotification(id));
  }

  function syncService(): Promise<void> {
    const types = [...activities.values()].flatMap(activity => activity.types);
    return service.requireTypes([...new Set(types)]);
  }

  /**
   * The service starts before the permission prompt covers the app, and never waits for its answer.
   * After a failure the activity still works on screen, and the next change tries again.
   */
  function scheduleSync(id: BackgroundActivity): void {
    serviceQueue = serviceQueue.then(syncService).catch(() => undefined);
    notificationQueue = Promise.all([serviceQueue, notificationQueue])
      .then(() => syncNotification(id))
      .catch(() => undefined);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    showActivity(id, notification) {
      activities.set(id, {...notification, types: SERVICE_TYPES[id]});
      scheduleSync(id);
    },
    endActivity(id) {
      if (activities.delete(id)) {
        scheduleSync(id);
      }
    },
  };
}
