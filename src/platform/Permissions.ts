export type PermissionName = 'camera' | 'microphone';

export interface Permissions {
  /** Shows the system prompt unless the user has answered it, and resolves to true if granted. */
  requestPermission(name: PermissionName): Promise<boolean>;
}
