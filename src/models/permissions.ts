/** `denied` can be requested again; `blocked` changes only in the system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export interface PermissionStatuses {
  camera: PermissionStatus;
  location: PermissionStatus | 'approximate';
}

export type PermissionName = keyof PermissionStatuses;
