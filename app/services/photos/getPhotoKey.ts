import {hashText} from '../../domain/hashText';

const TRACKING_PARAMETER = /^utm_/;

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
  return hashText(resource) + hashText(resource, 0x85ebca6b);
}
