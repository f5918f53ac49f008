import * as z from 'zod';

import type {AppConfig} from './types';

const DEFAULT_WIKIPEDIA_API_URL = 'https://{lang}.wikipedia.org/w/api.php';

/**
 * Wikimedia allows 200 API requests per minute, 3 at a time; automated work, 1
 * at a time; and 100 uncached thumbnails per 10 s, 2 at a time. A download uses
 * at most half of the API allowance, so that a pan does not wait for it.
 */
export const WIKIMEDIA_RATE_LIMITS: AppConfig['rateLimits'] = {
  api: {maxConcurrency: 3, minIntervalMs: 300},
  apiDownload: {maxConcurrency: 1, minIntervalMs: 600, slowReplyPauseMs: 5000},
  media: {maxConcurrency: 2, minIntervalMs: 100},
};

/** The variables that `.env.example` documents. An empty value counts as unset. */
interface Environment {
  MAP_STYLE_URL?: string;
  WIKIMEDIA_CONTACT?: string;
  ANALYTICS_URL?: string;
  WIKIPEDIA_API_URL?: string;
}

// `z.url()` needs a complete `URL` class, which React Native lacks.
const HTTP_URL = /^https?:\/\/[^\s/?#]+([/?#]\S*)?$/;
const HTTPS_URL = /^https:\/\/[^\s/?#]+([/?#]\S*)?$/;
/** Printable ASCII without the parentheses that delimit a User-Agent comment. */
const USER_AGENT_COMMENT = /^[!-'*-~]+$/;

const requiredText = z.string('is required');
const httpUrl = requiredText.regex(HTTP_URL, 'must be an http or https URL');

const environmentSchema = z.object({
  MAP_STYLE_URL: httpUrl,
  WIKIMEDIA_CONTACT: requiredText.refine(
    contact =>
      USER_AGENT_COMMENT.test(contact) &&
      (HTTP_URL.test(contact) || z.regexes.email.test(contact)),
    'must be a URL or an email address, in ASCII without parentheses',
  ),
  ANALYTICS_URL: z.string().regex(HTTPS_URL, 'must be an https URL').optional(),
  WIKIPEDIA_API_URL: httpUrl
    .includes('{lang}', 'must contain the placeholder {lang}')
    .default(DEFAULT_WIKIPEDIA_API_URL),
});

/** Throws an error that names each missing or invalid variable. */
export function parseConfig(
  environment: Environment,
  appVersion: string,
): AppConfig {
  const result = environmentSchema.safeParse(
    Object.fromEntries(
      Object.entries(environment).map(([name, value]) => [
        name,
        value?.trim() || undefined,
      ]),
    ),
  );
  if (!result.success) {
    const problems = result.error.issues.map(
      ({path, message}) => `${path.join('.')} ${message}`,
    );
    throw new Error(
      `Invalid configuration: ${problems.join('; ')}. See .env.example.`,
    );
  }
  const variables = result.data;
  return {
    appVersion,
    mapStyleUrl: variables.MAP_STYLE_URL,
    wikipediaApiUrl: variables.WIKIPEDIA_API_URL,
    analyticsUrl: variables.ANALYTICS_URL ?? null,
    userAgent: `Wayside/${appVersion} (${variables.WIKIMEDIA_CONTACT})`,
    rateLimits: WIKIMEDIA_RATE_LIMITS,
  };
}
