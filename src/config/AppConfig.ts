export interface AppConfig {
  /** The public address of the `servePages` function, without a trailing slash. */
  pagesBaseUrl: string;
  /** The public address of the media bucket, without a trailing slash. */
  mediaBaseUrl: string;
  contactEmail: string;
  appVersion: string;
  hasGoogleMapsKey: boolean;
}
