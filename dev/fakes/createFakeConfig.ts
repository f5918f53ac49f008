import type {AppConfig} from '../../app/config/types';

// A loopback server needs no protection, and tests should not wait for it.
const LOOPBACK_RATE_LIMIT = {maxConcurrency: 4, minIntervalMs: 0};

/** The addresses of a running fake server, or of the services that replace it. */
export type ServerUrls = Pick<AppConfig, 'wikipediaApiUrl' | 'mapStyleUrl'>;

// Port 9 is on fetch's blocklist, so a request to it fails without opening a socket.
const UNREACHABLE_SERVER: ServerUrls = {
  wikipediaApiUrl: 'http://127.0.0.1:9/{lang}/w/api.php',
  mapStyleUrl: 'http://127.0.0.1:9/style.json',
};

export function createFakeConfig({
  wikipediaApiUrl,
  mapStyleUrl,
}: ServerUrls = UNREACHABLE_SERVER): AppConfig {
  return {
    appVersion: '1.0.0',
    mapStyleUrl,
    wikipediaApiUrl,
    analyticsUrl: null,
    userAgent: 'Wayside/1.0.0 (https://wayside.example/development)',
    rateLimits: {
      api: LOOPBACK_RATE_LIMIT,
      apiDownload: {...LOOPBACK_RATE_LIMIT, maxConcurrency: 3},
      media: LOOPBACK_RATE_LIMIT,
    },
  };
}
