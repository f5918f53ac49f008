import type {RecordedPage, ReplyBody} from './recordings';

/** Keys whose values depend on the installation; only their type is compared. */
const OPAQUE_KEYS = [
  'docref',
  'touched',
  'lastrevid',
  'grncontinue',
  'picontinue',
];
/** `new` marks a page with a single revision. */
const IGNORED_KEYS = ['new'];

function sortByPageId(pages: RecordedPage[]): RecordedPage[] {
  return [...pages].sort(
    (first, second) => (first.pageid ?? 0) - (second.pageid ?? 0),
  );
}

function normalizeValue(key: string, value: unknown): unknown {
  if (OPAQUE_KEYS.includes(key)) {
    return `<${typeof value}>`;
  }
  if (key === 'thumbnail') {
    // Version 1.39 fits the size to the longer side; Wikipedia to the width.
    return Object.keys(value as object).sort();
  }
  if (key === 'cocontinue') {
    // The second part is the id of a database row.
    return String(value).replace(/\|\d+$/, '|<row>');
  }
  return typeof value === 'string'
    ? value.replace(/https?:\/\/[^\s"]+/g, '<url>')
    : value;
}

/** Removes the corners of the square that the database backend searches. */
export function clipToRadius(body: ReplyBody, radius: number): ReplyBody {
  const geosearch = body.query?.geosearch?.filter(
    ({dist = 0}) => dist <= radius,
  );
  return geosearch ? {...body, query: {...body.query, geosearch}} : body;
}

/** Returns the part of `body` that must be equal in both servers. */
export function normalizeBody(
  body: ReplyBody,
  ignoredKeys: string[] = [],
): unknown {
  const geosearch = body.query?.geosearch;
  // Pages at an equal distance have no defined order.
  const query = geosearch
    ? {
        distances: geosearch.map(page => page.dist),
        geosearch: sortByPageId(geosearch),
      }
    : body.query;
  const omittedKeys = [...IGNORED_KEYS, ...ignoredKeys];
  return JSON.parse(
    JSON.stringify({...body, query}, (key, value) =>
      omittedKeys.includes(key) ? undefined : normalizeValue(key, value),
    ),
  );
}
