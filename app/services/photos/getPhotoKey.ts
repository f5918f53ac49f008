/* eslint-disable no-bitwise */
const TRACKING_PARAMETER = /^utm_/;

/** Returns a 32-bit multiply-xorshift hash of `text` as 7 base-36 digits. */
function hashText(text: string, multiplier: number): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), multiplier);
    hash ^= hash >>> 15;
  }
  return (hash >>> 0).toString(36).padStart(7, '0');
}

/**
 * Returns the file name stem of the photo at `url`: a 64-bit hash of its path
 * and query. The host is left out because Wikimedia serves one file from
 * several hosts, and so are tracking parameters.
 */
export function getPhotoKey(url: string): string {
  const [path, query = ''] = url.replace(/^[a-z]+:\/\/[^/]*/, '').split('?');
  const parameters = query
    .split('&')
    .filter(parameter => !TRACKING_PARAMETER.test(parameter));
  const resource = `${path}?${parameters.join('&')}`;
  return hashText(resource, 0x9e3779b1) + hashText(resource, 0x85ebca6b);
}
