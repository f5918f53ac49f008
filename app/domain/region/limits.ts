import {getBoundingBoxSize} from '../geo/boundingBox';
import type {BoundingBox} from '../geo/types';
import {boundingBoxSchema} from '../place/placeSchema';

export const MAX_REGION_AREA_KM2 = 2500;
/** In code points. */
export const MAX_REGION_NAME_LENGTH = 60;
/** Web Mercator has no tiles beyond this latitude. */
const MAX_REGION_LATITUDE = 85.06;
/** Space that a download leaves free, so that user data can still be saved. */
export const RESERVED_BYTES = 5_000_000;

export function getAreaKm2(bbox: BoundingBox): number {
  const {widthM, heightM} = getBoundingBoxSize(bbox);
  return (widthM * heightM) / 1_000_000;
}

export function getAreaError(
  bbox: BoundingBox,
): 'invalidArea' | 'areaTooLarge' | null {
  const isValid =
    boundingBoxSchema.safeParse(bbox).success &&
    bbox[1] >= -MAX_REGION_LATITUDE &&
    bbox[3] <= MAX_REGION_LATITUDE &&
    getAreaKm2(bbox) > 0;
  if (!isValid) {
    return 'invalidArea';
  }
  // Rounded like the area that the user sees.
  return Math.round(getAreaKm2(bbox)) > MAX_REGION_AREA_KM2
    ? 'areaTooLarge'
    : null;
}

export function normalizeRegionName(name: string): string {
  return name.trim().replace(/\s+/g, ' ');
}

/** Any character is allowed, because a name never becomes part of a path. */
export function getNameError(name: string): 'nameEmpty' | 'nameTooLong' | null {
  const length = Array.from(normalizeRegionName(name)).length;
  if (length === 0) {
    return 'nameEmpty';
  }
  return length > MAX_REGION_NAME_LENGTH ? 'nameTooLong' : null;
}

/** Returns the free space that a download of `estimatedBytes` requires. */
export function getNeededBytes(estimatedBytes: number): number {
  return Math.ceil(estimatedBytes) + RESERVED_BYTES;
}
