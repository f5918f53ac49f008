import {getArticleUrl} from '../dataset/titles';
import {formatGeotag, GEOTAG_PROPERTIES} from './geotag';
import {hasArticle} from './pageSet';
import type {JsonObject, PropertyModule} from './types';

export const coordinates: PropertyModule = {
  prefix: 'co',
  addFields(pages, reader) {
    const limit = reader.readLimit(10, 500);
    const properties = reader.readChoices('prop', GEOTAG_PROPERTIES, ['globe']);
    const firstPageId = parseInt(reader.readString('continue') ?? '0', 10);
    reader.readChoice('primary', ['primary', 'all']);
    const remaining = pages
      .filter(hasArticle)
      .filter(({article}) => article.lat !== undefined)
      .filter(({article}) => article.pageId >= firstPageId);
    for (const {article, json} of remaining.slice(0, limit)) {
      json.coordinates = [formatGeotag(article, properties)];
    }
    const nextPageId = remaining.at(limit)?.article.pageId;
    return nextPageId && `${nextPageId}|${nextPageId}`;
  },
};

export const pageprops: PropertyModule = {
  prefix: 'pp',
  addFields(pages, reader, {store}) {
    const names = reader.readList('prop');
    if (names.length > 0 && !names.includes('wikibase_item')) {
      return;
    }
    for (const {article, json} of pages.filter(hasArticle)) {
      const wikidataId = store.getWikidataId(article);
      json.pageprops = wikidataId && {wikibase_item: wikidataId};
    }
  },
};

export const langlinkscount: PropertyModule = {
  prefix: 'llc',
  addFields(pages, _reader, {store}) {
    for (const {article, json} of pages.filter(hasArticle)) {
      const translations = store.findTranslations(article);
      const english = translations.find(item => item.lang === 'en');
      const count =
        article.langlinkscount ??
        english?.langlinkscount ??
        translations.length;
      json.langlinkscount = count > 0 ? count : undefined;
    }
  },
};

/** The limit counts the links of all pages together. */
export const langlinks: PropertyModule = {
  prefix: 'll',
  addFields(pages, reader, {store}) {
    const limit = reader.readLimit(10, 500);
    const lang = reader.readString('lang');
    const hasUrl = reader.readChoices('prop', ['url']).includes('url');
    const firstKey = reader.readString('continue');
    const links = pages.filter(hasArticle).flatMap(({article, json}) =>
      store
        .findTranslations(article)
        .filter(target => lang === undefined || target.lang === lang)
        .map(target => ({
          json,
          target,
          key: `${article.pageId}|${target.lang}`,
        })),
    );
    const start = Math.max(
      0,
      links.findIndex(link => link.key === firstKey),
    );
    for (const {json, target} of links.slice(start, start + limit)) {
      json.langlinks = [
        ...((json.langlinks as JsonObject[] | undefined) ?? []),
        {
          lang: target.lang,
          url: hasUrl ? getArticleUrl(target.lang, target.title) : undefined,
          title: target.title,
        },
      ];
    }
    return links.at(start + limit)?.key;
  },
};
