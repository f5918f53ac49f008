import {basename} from 'node:path';

/** Applies MediaWiki's title rules: spaces for underscores, a capital first. */
export function normalizeTitle(title: string): string {
  return title
    .replace(/[_ ]+/g, ' ')
    .trim()
    .replace(/^(File:)?(.)/, (_match, namespace: string = '', first: string) =>
      namespace.concat(first.toUpperCase()),
    );
}

/** Returns the name under which the API lists `photoFile`. */
export function getFileName(photoFile: string): string {
  return normalizeTitle(basename(photoFile)).replace(/ /g, '_');
}

export function getArticleUrl(lang: string, title: string): string {
  const path = encodeURIComponent(title.replace(/ /g, '_'));
  return `https://${lang}.wikipedia.org/wiki/${path}`;
}
