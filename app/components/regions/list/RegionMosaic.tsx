import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {splitIntoBatches} from '../../../domain/collections';
import type {PlaceEntry} from '../../../domain/place/types';
import {useRevision, useRuntime} from '../../../providers/hooks';
import {Skeleton} from '../../../ui/Skeleton';
import {PlacePhoto} from '../../place/PlacePhoto';

const MOSAIC_HEIGHT = 128;
const MAX_PHOTO_COUNT = 5;
const GUTTER = 2;

/** Returns the first entries that have distinct photos. */
function selectMosaicPlaces(entries: readonly PlaceEntry[]): PlaceEntry[] {
  const placesByPhoto = new Map<string, PlaceEntry>();
  for (const entry of entries) {
    if (entry.photoKey !== null && !placesByPhoto.has(entry.photoKey)) {
      placesByPhoto.set(entry.photoKey, entry);
    }
    if (placesByPhoto.size === MAX_PHOTO_COUNT) {
      break;
    }
  }
  return [...placesByPhoto.values()];
}

/** The photos of the region's most notable places. A region without photos has none. */
export const RegionMosaic = memo(function RegionMosaicContent({
  regionId,
}: {
  regionId: string;
}): ReactElement | null {
  const {storedPlaces} = useRuntime();
  const {data: places = [], isPending} = useQuery({
    queryKey: ['regionMosaic', regionId, useRevision(storedPlaces)],
    queryFn: async () =>
      selectMosaicPlaces(await storedPlaces.getRegionEntries(regionId)),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  if (isPending) {
    return <Skeleton height={MOSAIC_HEIGHT} radius={0} />;
  }
  const [leadPlace, ...otherPlaces] = places;
  return leadPlace ? (
    <View testID="region-mosaic" style={styles.mosaic}>
      <PlacePhoto place={leadPlace} iconSize={40} style={styles.leadPhoto} />
      {splitIntoBatches(otherPlaces, 2).map((column, index) => (
        <View key={index} style={styles.column}>
          {column.map(place => (
            <PlacePhoto
              key={place.photoKey}
              place={place}
              style={styles.photo}
            />
          ))}
        </View>
      ))}
    </View>
  ) : null;
});

const styles = StyleSheet.create({
  mosaic: {height: MOSAIC_HEIGHT, flexDirection: 'row', gap: GUTTER},
  leadPhoto: {flex: 2},
  column: {flex: 1, gap: GUTTER},
  photo: {flex: 1},
});
