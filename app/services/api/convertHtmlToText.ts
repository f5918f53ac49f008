import {DomUtils, parseDocument} from 'htmlparser2';

/** Returns the visible text of `html` on one line. */
export function convertHtmlToText(html: string): string {
  return DomUtils.innerText(parseDocument(html).children)
    .replace(/\s+/g, ' ')
    .trim();
}
