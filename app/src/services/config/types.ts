export interface BuildSettings {
  /** No trailing slash. Empty when the phone app was built without one. */
  serverUrl: string;
  mapsKey: string | undefined;
  version: string;
}
