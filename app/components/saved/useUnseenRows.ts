import {useMemo, useState} from 'react';

import {getBoundingBoxCenter} from '../../domain/geo/boundingBox';
import {getDistanceM} from '../../domain/geo/sphere';
import type {Coordinate} from '../../domain/geo/types';
import type {PlaceEntry} from '../../domain/place/types';
import {
  excludeSeenPlaces,
  getRegionSections,
  type RegionSections,
} from '../../domain/saved/regionProgress';
import {selectPosition} from '../../redux/deviceSlice';
import {useAppSelector} from '../../redux/hooks';
import {selectSeenIdentities} from '../../redux/savedSlice';
import type {RegionPlaces} from './useRegionPlaces';

/** Rows keep their order until the user has moved this far. */
const REORDER_DISTANCE_M = 200;

/** A string is the heading of that section. */
export type UnseenRow = PlaceEntry | keyof RegionSections;

interface UnseenRows {
  /** Nearest first. */
  sortedRegions: readonly RegionPlaces[];
  selectedRegion: RegionPlaces;
  selectRegion(regionId: string): void;
  rows: readonly UnseenRow[];
}

function isSameOrigin(
  first: Coordinate | null,
  second: Coordinate | null,
): boolean {
  return first && second
    ? getDistanceM(first, second) < REORDER_DISTANCE_M
    : first === second;
}

function sortRegions(
  regions: readonly RegionPlaces[],
  origin: Coordinate | null,
): RegionPlaces[] {
  function getRegionDistanceM({bbox}: RegionPlaces): number {
    return origin ? getDistanceM(origin, getBoundingBoxCenter(bbox)) : 0;
  }
  return [...regions].sort(
    (first, second) => getRegionDistanceM(first) - getRegionDistanceM(second),
  );
}

/** Lists the unseen places of one of `regions`, which must not be empty. */
export function useUnseenRows(regions: readonly RegionPlaces[]): UnseenRows {
  const origin = useAppSelector(selectPosition, isSameOrigin);
  const seenIdentities = useAppSelector(selectSeenIdentities);
  const [selectedId, selectRegion] = useState<string | null>(null);
  const sortedRegions = sortRegions(regions, origin);
  const selectedRegion =
    sortedRegions.find(region => region.id === selectedId) ?? sortedRegions[0];

  const sections = useMemo(
    () => getRegionSections(selectedRegion.places, origin),
    [selectedRegion.places, origin],
  );
  const rows = useMemo(() => {
    function getSectionRows(section: keyof RegionSections): UnseenRow[] {
      const places = excludeSeenPlaces(sections[section], seenIdentities);
      const heading: UnseenRow[] = places.length > 0 ? [section] : [];
      return heading.concat(places);
    }
    return getSectionRows('topSights').concat(getSectionRows('otherPlaces'));
  }, [sections, seenIdentities]);

  return {sortedRegions, selectedRegion, selectRegion, rows};
}
