import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { MediaBucket } from '../media/MediaBucket';
import type { WeatherProvider } from '../weather/WeatherProvider';

export interface ServerConfig {
  /** The public address of the `servePages` function, without a trailing slash. */
  pagesBaseUrl: string;
  /** Holds `illustrations/ID.webp`, `fonts/NAME.ttf` and `brand/NAME.png` for the public pages. */
  assetsDirectory: string;
  contactEmail: string;
  /** The Identity Toolkit REST origin and the project's web API key. */
  identityToolkit: { baseUrl: string; apiKey: string };
  /** The identifiers that Universal Links and App Links verify. */
  appLinks: { appleAppId: string; androidPackageName: string; androidCertificateFingerprints: string[] };
}

/** The dependencies that differ between the production and development entry points. */
export interface ServerAdapters {
  config: ServerConfig;
  mediaBucket: MediaBucket;
  weatherProvider: WeatherProvider;
}

export interface FunctionContext extends ServerAdapters {
  auth: Auth;
  firestore: Firestore;
  getNow(): Date;
}

/** Parameters and secrets have no values during deployment, so the context is created on first invocation. */
export type ContextGetter = () => FunctionContext;
