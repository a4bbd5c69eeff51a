/** `denied` can be requested again; `blocked` changes only in the system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export interface PermissionStatuses {
  camera: PermissionStatus;
  /** Only iOS reports `servicesDisabled` here; on Android a position watch does. */
  location: PermissionStatus | 'approximate' | 'servicesDisabled';
}

export type PermissionName = keyof PermissionStatuses;
