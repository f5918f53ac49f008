import {getLanguage} from '../../domain/language';
import type {Place, PlaceEntry} from '../../domain/place/types';
import {isFullPlace} from '../../domain/saved/marks';
import {getPhotoKey} from '../photos/getPhotoKey';

// Each pattern ends with the slash after the host, which excludes user info and ports.
const MEDIA_ORIGIN = /^https:\/\/(upload|thumb)\.wikimedia\.org\//;
const CREDIT_ORIGIN =
  /^https?:\/\/([a-z0-9-]+\.)*(wikimedia|wikipedia|creativecommons)\.org\//;

/**
 * Returns `place` from a backup file without any path of its own and without
 * any URL on a host other than Wikimedia's or that of `wikipediaApiUrl`. Credit
 * links, which open in the browser, may also lead to Creative Commons.
 */
export function sanitizePlace(
  place: PlaceEntry,
  wikipediaApiUrl: string,
): PlaceEntry | Place {
  const [scheme, , apiHost] = wikipediaApiUrl
    .replace('{lang}', getLanguage(place.lang).wiki)
    .split('/');

  function filterUrl(url: string | null, origin: RegExp): string | null {
    const isTrusted =
      url !== null &&
      (origin.test(url) || url.startsWith(`${scheme}//${apiHost}/`));
    return isTrusted ? url : null;
  }

  const thumbUrl = filterUrl(place.thumbUrl ?? null, MEDIA_ORIGIN);
  const photo = {thumbUrl, photoKey: thumbUrl && getPhotoKey(thumbUrl)};
  if (!isFullPlace(place)) {
    return {...place, ...photo};
  }
  const {imageUrl, photoCredit} = place;
  return {
    ...place,
    ...photo,
    imageUrl: filterUrl(imageUrl, MEDIA_ORIGIN),
    photoCredit: photoCredit && {
      ...photoCredit,
      licenseUrl: filterUrl(photoCredit.licenseUrl, CREDIT_ORIGIN),
      filePageUrl: filterUrl(photoCredit.filePageUrl, CREDIT_ORIGIN),
    },
    thumbLocalPath: null,
    regionId: null,
  };
}
