import type {PermissionName, PermissionStatuses} from '../../models/permissions';

export interface Permissions {
  getStatuses(): Promise<PermissionStatuses>;
  /** Shows the system prompt. For an approximate location it asks for the precise one. */
  requestPermission(name: PermissionName): Promise<PermissionStatuses>;
  openAppSettings(): Promise<void>;
  /** Opens the system screen that switches location services on. */
  openLocationSettings(): Promise<void>;
}
