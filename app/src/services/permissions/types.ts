export type PermissionKind = 'location' | 'camera' | 'microphone';

export type PermissionState =
  | 'granted'
  /** Not given yet, but the system will still show its prompt. */
  | 'denied'
  /** Only the system's or the browser's settings can give it now. */
  | 'blocked'
  /** Location, but only to within a few kilometres. */
  | 'approximate'
  /** Browsers offer none of these to a page served over plain HTTP. */
  | 'insecure_origin';

export interface Permissions {
  /** Never prompts. */
  check(kind: PermissionKind): Promise<PermissionState>;
  ask(kind: PermissionKind): Promise<PermissionState>;
  /** Absent in a browser, whose settings a page cannot open. */
  openSettings?: () => Promise<void>;
}
