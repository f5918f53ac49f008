import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {PlaceEntry} from '../../../domain/place/types';
import {radii} from '../../../styles/tokens';
import {PinCountBadge} from '../../map/pins/PinBadges';
import {PlacePhoto} from '../../place/PlacePhoto';

interface NumberedPhotoProps {
  place: PlaceEntry;
  number: number;
  size: number;
}

/** A stop's thumbnail with the badge that its map pin has. */
export function NumberedPhoto({
  place,
  number,
  size,
}: NumberedPhotoProps): ReactElement {
  return (
    <View aria-hidden>
      <PlacePhoto
        place={place}
        iconSize={size * 0.45}
        style={[styles.photo, {width: size, height: size}]}
      />
      <View style={styles.badge}>
        <PinCountBadge text={String(number)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  photo: {borderRadius: radii.thumbnail},
  badge: {position: 'absolute', top: -7, left: -17, width: 32},
});
