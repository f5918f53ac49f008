import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {RouteStop} from '../../domain/itinerary/types';
import {getPlaceKey} from '../../domain/place/identity';
import {useTheme} from '../../styles/theme';
import {PlacePhoto} from '../place/PlacePhoto';

const OVERLAP_RATIO = 0.35;

interface PhotoStackProps {
  stops: readonly RouteStop[];
  size?: number;
  maxCount?: number;
}

/** Overlapping round photos of the first stops. */
export function PhotoStack({
  stops,
  size = 38,
  maxCount = 3,
}: PhotoStackProps): ReactElement {
  const {colors} = useTheme();
  const overlap = size * OVERLAP_RATIO;
  const photoStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    borderColor: colors.surface,
    marginLeft: -overlap,
  };
  return (
    <View style={[styles.stack, {paddingLeft: overlap}]}>
      {stops.slice(0, maxCount).map(({place}) => (
        <PlacePhoto
          key={getPlaceKey(place)}
          place={place}
          iconSize={size * 0.42}
          style={[styles.photo, photoStyle]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {flexDirection: 'row'},
  photo: {borderWidth: 2},
});
