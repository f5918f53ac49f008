/** Limits of one request queue. */
export interface RateLimit {
  maxConcurrency: number;
  /** Minimum time between the starts of two requests. */
  minIntervalMs: number;
  /** Time to wait after a request that took more than a second. */
  slowReplyPauseMs?: number;
}

export interface AppConfig {
  appVersion: string;
  /** The map provider's style, in the OpenMapTiles schema. */
  mapStyleUrl: string;
  /** Contains the placeholder `{lang}`. */
  wikipediaApiUrl: string;
  /** Null disables usage events. */
  analyticsUrl: string | null;
  userAgent: string;
  rateLimits: {
    api: RateLimit;
    /** Applies to download requests in addition to `api`. */
    apiDownload: RateLimit;
    media: RateLimit;
  };
}
