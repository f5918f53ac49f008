import type {StoredArticle} from '../dataset/ArticleStore';
import {getArticleUrl} from '../dataset/titles';
import escapeHtml from 'escape-html';
import {hasArticle} from './pageSet';
import type {JsonObject, PropertyModule} from './types';

const MAX_EXTRACT_COUNT = 20;
const RIGHT_TO_LEFT_WIKIS = ['ar', 'fa', 'he', 'ur', 'yi'];
const VARIANTS_BY_WIKI: Record<string, string[]> = {
  zh: ['hans', 'hant', 'cn', 'hk', 'mo', 'my', 'sg', 'tw'],
  sr: ['ec', 'el'],
};
const FIRST_REVISION_TIME = Date.UTC(2026, 0, 1);

function shortenText(
  text: string,
  sentenceCount?: number,
  characterCount = Infinity,
): string {
  const sentences = text.split(/(?<=[.!?])(?=\s)/).slice(0, sentenceCount);
  const result = sentences.join('');
  return result.length > characterCount
    ? `${result.slice(0, characterCount)}...`
    : result;
}

export const extracts: PropertyModule = {
  prefix: 'ex',
  addFields(pages, reader, {variant = ''}) {
    const isIntro = reader.readFlag('intro');
    const isPlainText = reader.readFlag('plaintext');
    const sentenceCount = reader.readClampedInteger('sentences', 10);
    const characterCount = reader.readClampedInteger('chars', 1200);
    const offset = reader.readInteger('continue') ?? 0;
    reader.readChoice('sectionformat', ['plain', 'wiki', 'raw']);
    const articlePages = pages.filter(hasArticle);
    let limit = reader.readLimit(MAX_EXTRACT_COUNT, MAX_EXTRACT_COUNT);
    if (!isIntro && limit > 1 && articlePages.length > 1) {
      limit = 1;
      reader.addWarning(
        'textextracts-limit',
        '"exlimit" was too large for a whole article extracts request, lowered to 1.',
      );
    }
    const end = offset + limit;
    for (const {article, json} of articlePages.slice(offset, end)) {
      const lead = article.variants?.[variant]?.extract ?? article.extract;
      const text = article.redirectTo
        ? ''
        : shortenText(lead ?? '', sentenceCount, characterCount);
      json.extract = isPlainText || !text ? text : `<p>${escapeHtml(text)}</p>`;
    }
    return end < articlePages.length ? end : undefined;
  },
};

function formatUrls({lang, title}: StoredArticle): JsonObject {
  const url = getArticleUrl(lang, title);
  return {fullurl: url, editurl: `${url}?action=edit`, canonicalurl: url};
}

function formatVariantTitles(article: StoredArticle): JsonObject {
  const {lang, title, variants} = article;
  const codes = (VARIANTS_BY_WIKI[lang] ?? []).map(code => `${lang}-${code}`);
  return Object.fromEntries(
    [lang, ...codes].map(code => [code, variants?.[code]?.title ?? title]),
  );
}

export const info: PropertyModule = {
  prefix: 'in',
  addFields(pages, reader, {lang}) {
    const properties = reader.readChoices('prop', ['url', 'varianttitles']);
    for (const {article, json} of pages.filter(hasArticle)) {
      Object.assign(json, {
        contentmodel: 'wikitext',
        pagelanguage: lang,
        pagelanguagehtmlcode: lang,
        pagelanguagedir: RIGHT_TO_LEFT_WIKIS.includes(lang) ? 'rtl' : 'ltr',
        touched: new Date(FIRST_REVISION_TIME + article.lastrevid * 1000)
          .toISOString()
          .replace('.000', ''),
        lastrevid: article.lastrevid,
        length: article.length ?? Buffer.byteLength(article.extract ?? ''),
        ...(article.redirectTo && {redirect: true}),
        ...(properties.includes('url') && formatUrls(article)),
        ...(properties.includes('varianttitles') && {
          varianttitles: formatVariantTitles(article),
        }),
      });
    }
  },
};

export const description: PropertyModule = {
  prefix: 'desc',
  addFields(pages) {
    for (const {article, json} of pages.filter(hasArticle)) {
      if (article.description) {
        json.description = article.description;
        json.descriptionsource = 'central';
      }
    }
  },
};
