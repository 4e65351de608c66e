import type {PermissionName, PermissionState} from '../domain/permissionState';

export interface Permissions {
  checkPermissions(): Promise<PermissionState>;
  /** Resolves when the user has answered, or at once when iOS shows no prompt. */
  requestPermission(name: PermissionName): Promise<void>;
  openSystemSettings(): Promise<void>;
}
