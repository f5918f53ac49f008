import {useIsFocused} from '@react-navigation/native';
import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {PlaceEntry} from '../../domain/place/types';
import type {Region} from '../../domain/region/types';
import {useRevision, useRuntime} from '../../providers/hooks';
import {selectRegionAreas, useRegionSelector} from '../regions/regionSelectors';

export interface RegionPlaces extends Pick<Region, 'id' | 'name' | 'bbox'> {
  /** Most notable first; never empty. */
  places: readonly PlaceEntry[];
}

/** Loads the places of every stored region while the screen is focused. */
export function useRegionPlaces(): UseQueryResult<RegionPlaces[]> {
  const {storedPlaces} = useRuntime();
  const revision = useRevision(storedPlaces);
  const regions = useRegionSelector(selectRegionAreas);
  return useQuery({
    queryKey: ['regionPlaces', regions, revision],
    async queryFn() {
      const regionPlaces = await Promise.all(
        regions.map(async region => ({
          ...region,
          places: await storedPlaces.getRegionEntries(region.id),
        })),
      );
      return regionPlaces.filter(({places}) => places.length > 0);
    },
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
