import {getDistanceM} from '../geo/sphere';
import type {Coordinate} from '../geo/types';
import {isSight} from '../itinerary/selectSights';
import {getPlaceIdentity} from '../place/identity';
import type {PlaceEntry} from '../place/types';

const TOP_SIGHT_COUNT = 50;

interface SeenCount {
  seenCount: number;
  placeCount: number;
}

interface RegionProgress {
  allPlaces: SeenCount;
  topSights: SeenCount;
}

export interface RegionSections {
  topSights: readonly PlaceEntry[];
  otherPlaces: readonly PlaceEntry[];
}

export function excludeSeenPlaces(
  places: readonly PlaceEntry[],
  seenIdentities: ReadonlySet<string>,
): PlaceEntry[] {
  return places.filter(place => !seenIdentities.has(getPlaceIdentity(place)));
}

function splitTopSights(places: readonly PlaceEntry[]): RegionSections {
  const topSights: PlaceEntry[] = [];
  const otherPlaces: PlaceEntry[] = [];
  places.forEach(place => {
    const isTopSight = topSights.length < TOP_SIGHT_COUNT && isSight(place);
    (isTopSight ? topSights : otherPlaces).push(place);
  });
  return {topSights, otherPlaces};
}

function countSeenPlaces(
  places: readonly PlaceEntry[],
  seenIdentities: ReadonlySet<string>,
): SeenCount {
  const unseenCount = excludeSeenPlaces(places, seenIdentities).length;
  return {seenCount: places.length - unseenCount, placeCount: places.length};
}

/** `places` are sorted most notable first. */
export function getRegionProgress(
  places: readonly PlaceEntry[],
  seenIdentities: ReadonlySet<string>,
): RegionProgress {
  return {
    allPlaces: countSeenPlaces(places, seenIdentities),
    topSights: countSeenPlaces(
      splitTopSights(places).topSights,
      seenIdentities,
    ),
  };
}

function sortByDistance(
  places: readonly PlaceEntry[],
  origin: Coordinate,
): PlaceEntry[] {
  // Each key packs whole metres and the index, because a typed array sorts
  // without a comparator call per pair.
  const keys = new Float64Array(places.length);
  places.forEach((place, index) => {
    keys[index] = Math.round(getDistanceM(origin, place)) * keys.length + index;
  });
  keys.sort();
  return places.map((_, index) => places[keys[index] % keys.length]);
}

/**
 * `places` are sorted most notable first. Each section is sorted by its distance
 * from `origin`, or stays in that order without one.
 */
export function getRegionSections(
  places: readonly PlaceEntry[],
  origin: Coordinate | null,
): RegionSections {
  const sections = splitTopSights(places);
  return origin
    ? {
        topSights: sortByDistance(sections.topSights, origin),
        otherPlaces: sortByDistance(sections.otherPlaces, origin),
      }
    : sections;
}
