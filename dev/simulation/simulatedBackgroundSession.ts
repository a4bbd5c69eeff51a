import type {
  ActivityNotification,
  BackgroundActivity,
  BackgroundSession,
} from '../../src/services/device/backgroundSession';

export class SimulatedBackgroundSession implements BackgroundSession {
  readonly notifications = new Map<BackgroundActivity, ActivityNotification>();

  showActivity(activity: BackgroundActivity, notification: ActivityNotification): void {
    this.notifications.set(activity, notification);
  }

  endActivity(activity: BackgroundActivity): void {
    this.notifications.delete(activity);
  }
}
