export type BackgroundActivity = 'guidance' | 'narration';

export interface NotificationControl {
  label: string;
  onPress(): void;
}

export interface ActivityNotification {
  title: string;
  body: string;
  /** At most three, the limit of an Android notification. */
  controls: NotificationControl[];
}

/** Keeps the app running with the screen locked for as long as any activity is shown. */
export interface BackgroundSession {
  /** Starts or updates `activity`. The system permits a start only while the app is visible. */
  showActivity(activity: BackgroundActivity, notification: ActivityNotification): void;
  endActivity(activity: BackgroundActivity): void;
}
