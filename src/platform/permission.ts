/** `undetermined` means that a request shows the system prompt; only Settings changes `denied`. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permission {
  /** Never prompts, so a screen can explain the request first. */
  getStatus: () => Promise<PermissionStatus>;
  /** Prompts if necessary, and resolves to whether access is granted. */
  requestAccess: () => Promise<boolean>;
}
