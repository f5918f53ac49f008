import type {QueryParameters} from '../request/transport';
import {RequestError} from '../RequestError';
import type {RequestOptions} from '../types';
import type {ApiQuery} from './createApiQuery';
import {
  generatorReplySchema,
  pagesReplySchema,
  type Page,
} from './replySchemas';

export interface ExistingPage extends Page {
  pageid: number;
  title: string;
}

interface PageSet {
  pages: ExistingPage[];
  /** Finds a requested title, after normalization, conversion and redirects. */
  findPage(title: string): ExistingPage | undefined;
}

const MAX_CONTINUATION_COUNT = 10;

function isExistingPage(page: Page): page is ExistingPage {
  return !page.missing && page.pageid !== undefined && page.title !== undefined;
}

/** Follows continuation until the first batch of pages has all its properties. */
export async function fetchPages(
  query: ApiQuery,
  lang: string,
  parameters: QueryParameters,
  options: RequestOptions,
): Promise<PageSet> {
  const schema = parameters.generator ? generatorReplySchema : pagesReplySchema;
  const pagesByTitle = new Map<string, ExistingPage>();
  let continuation: QueryParameters | undefined;
  for (let count = 0; count <= MAX_CONTINUATION_COUNT; count++) {
    const reply = await query(
      lang,
      {...parameters, ...continuation},
      schema,
      options,
    );
    const {pages, normalized, converted, redirects} = reply.query;
    for (const page of pages.filter(isExistingPage)) {
      pagesByTitle.set(page.title, {...page, ...pagesByTitle.get(page.title)});
    }
    if (reply.batchcomplete) {
      const mappings = [...normalized, ...converted, ...redirects];
      return {
        pages: Array.from(pagesByTitle.values()),
        findPage: title => pagesByTitle.get(resolveTitle(title, mappings)),
      };
    }
    continuation = reply.continue;
  }
  throw new RequestError(
    'invalidReply',
    `The reply is incomplete after ${MAX_CONTINUATION_COUNT} continuations`,
  );
}

/** Applies, in order, the `mappings` that a reply lists for requested titles. */
export function resolveTitle(
  title: string,
  mappings: ReadonlyArray<{from: string; to: string}>,
): string {
  return mappings.reduce(
    (current, {from, to}) => (current === from ? to : current),
    title,
  );
}
