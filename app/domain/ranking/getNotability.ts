import type {PlaceCategory} from '../place/types';

export interface NotabilitySignals {
  /** The number of other languages that have the article. */
  languageCount: number;
  hasPhoto: boolean;
  /** The article's size in bytes. */
  lengthBytes: number;
  category: PlaceCategory;
}

const POINTS_PER_LANGUAGE_DOUBLING = 100;
const POINTS_PER_LENGTH_DOUBLING = 30;
const PHOTO_POINTS = 100;

/** Sights come before subjects that have a coordinate but little to see there. */
const CATEGORY_POINTS: Record<PlaceCategory, number> = {
  history: 300,
  religion: 300,
  art: 300,
  nature: 300,
  building: 300,
  other: 200,
  transport: 100,
  area: 0,
  event: 0,
  organisation: 0,
};

/** Returns a non-negative integer; higher is more notable. */
export function getNotability({
  languageCount,
  hasPhoto,
  lengthBytes,
  category,
}: NotabilitySignals): number {
  return Math.round(
    POINTS_PER_LANGUAGE_DOUBLING * Math.log2(1 + languageCount) +
      POINTS_PER_LENGTH_DOUBLING * Math.log2(1 + lengthBytes / 1000) +
      (hasPhoto ? PHOTO_POINTS : 0) +
      CATEGORY_POINTS[category],
  );
}
