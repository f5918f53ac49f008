import {FALLBACK_LANGUAGE} from '../../../domain/place/identity';
import type {RequestOptions} from '../types';
import {createTitleBatches} from './batches';
import {convertPageToEntry, getLinkedTitle} from './convertPage';
import type {ApiQuery} from './createApiQuery';
import {fetchPages, type ExistingPage} from './fetchPages';
import {getEntryParameters} from './pageParameters';
import type {ArticleEntry} from './types';

/** An article, and the title of the article that its language link names. */
export interface LinkedEntry {
  entry: ArticleEntry;
  linkedTitle: string | null;
}

export function convertPagesToLinkedEntries(
  pages: readonly ExistingPage[],
  lang: string,
): LinkedEntry[] {
  return pages.flatMap(page => {
    const entry = convertPageToEntry(page, lang);
    return entry ? [{entry, linkedTitle: getLinkedTitle(page)}] : [];
  });
}

/** A link can redirect to the article about a wider subject, such as the town. */
function convertLinkedPage(
  page: ExistingPage,
  lang: string,
  english: ArticleEntry,
): ArticleEntry | null {
  const entry = convertPageToEntry(page, lang, {
    ...english,
    englishTitle: english.title,
  });
  const isSamePlace =
    english.wikidataId === null
      ? entry?.englishTitle === english.title
      : entry?.wikidataId === english.wikidataId;
  return isSamePlace ? entry : null;
}

/** Returns one entry per item: for an English article, its version in `lang` if there is one. */
export async function localizeEntries(
  query: ApiQuery,
  items: readonly LinkedEntry[],
  lang: string,
  options: RequestOptions,
): Promise<ArticleEntry[]> {
  const getTitleToFetch = ({entry, linkedTitle}: LinkedEntry) =>
    entry.lang === FALLBACK_LANGUAGE ? linkedTitle : null;
  const linkedPages = new Map<string | null, ExistingPage | undefined>();
  const titles = items.flatMap(item => getTitleToFetch(item) ?? []);
  for (const batch of createTitleBatches(titles)) {
    const {findPage} = await fetchPages(
      query,
      lang,
      {...getEntryParameters(lang), titles: batch.join('|')},
      options,
    );
    batch.forEach(title => linkedPages.set(title, findPage(title)));
  }
  return items.map(item => {
    const page = linkedPages.get(getTitleToFetch(item));
    return (page && convertLinkedPage(page, lang, item.entry)) ?? item.entry;
  });
}
