import type {PlaceCategory} from '../place/types';

export interface NotabilitySignals {
  /** The number of other languages that have the article. */
  languageCount: number;
  hasPhoto: boolean;
  /** The article's size in bytes. */
  lengthBytes: number;
  category: PlaceCategory;
  /** `category` was derived from a description or a summary, not from the title alone. */
  hasText: boolean;
}

const POINTS_PER_LANGUAGE_DOUBLING = 100;
const POINTS_PER_LENGTH_DOUBLING = 30;
const PHOTO_POINTS = 100;
const SIGHT_POINTS = 300;

/** Sights come before subjects that have a coordinate but little to see there. */
const CATEGORY_POINTS: Record<PlaceCategory, number> = {
  history: SIGHT_POINTS,
  religion: SIGHT_POINTS,
  art: SIGHT_POINTS,
  nature: SIGHT_POINTS,
  building: SIGHT_POINTS,
  other: 200,
  transport: 100,
  area: 0,
  event: 0,
  organisation: 0,
};

/** Limits the categories without points: a city has far more languages than any of its sights. */
const MAX_NON_SIGHT_LANGUAGE_COUNT = 15;

function getCategoryPoints({
  category,
  hasPhoto,
  hasText,
}: NotabilitySignals): number {
  // Many sights have a name without a keyword, so a title alone is no evidence against one.
  const isPresumedSight = category === 'other' && hasPhoto && !hasText;
  return isPresumedSight ? SIGHT_POINTS : CATEGORY_POINTS[category];
}

/** Returns a non-negative integer; higher is more notable. */
export function getNotability(signals: NotabilitySignals): number {
  const {hasPhoto, lengthBytes} = signals;
  const categoryPoints = getCategoryPoints(signals);
  const languageCount =
    categoryPoints === 0
      ? Math.min(signals.languageCount, MAX_NON_SIGHT_LANGUAGE_COUNT)
      : signals.languageCount;
  return Math.round(
    POINTS_PER_LANGUAGE_DOUBLING * Math.log2(1 + languageCount) +
      POINTS_PER_LENGTH_DOUBLING * Math.log2(1 + lengthBytes / 1000) +
      (hasPhoto ? PHOTO_POINTS : 0) +
      categoryPoints,
  );
}
