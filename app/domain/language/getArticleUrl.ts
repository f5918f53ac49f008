import type {PlaceEntry} from '../place/types';
import {getLanguage} from './languages';

export function getArticleUrl({
  lang,
  title,
}: Pick<PlaceEntry, 'lang' | 'title'>): string {
  const {wiki, variant} = getLanguage(lang);
  const pageName = encodeURIComponent(title.replace(/ /g, '_'));
  return `https://${wiki}.wikipedia.org/${variant ?? 'wiki'}/${pageName}`;
}
