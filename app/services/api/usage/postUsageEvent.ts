import type {UsageEvent} from '../../../domain/usage/usageEvent';
import type {Services} from '../../Services';
import {runWithTimeout} from '../request/runWithTimeout';

/** Does nothing without `config.analyticsUrl`. It never rejects, and never retries. */
export async function postUsageEvent(
  {http, clock, config}: Pick<Services, 'http' | 'clock' | 'config'>,
  event: UsageEvent,
): Promise<void> {
  const {analyticsUrl, appVersion, userAgent} = config;
  if (analyticsUrl === null) {
    return;
  }
  await runWithTimeout(
    clock,
    signal =>
      http.post(
        analyticsUrl,
        {appVersion, event},
        {
          signal,
          withCredentials: false,
          // The system's defaults would reveal its version and the user's languages.
          headers: {'User-Agent': userAgent, 'Accept-Language': '*'},
        },
      ),
    undefined,
  ).catch(() => undefined);
}
