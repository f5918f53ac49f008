import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {COUNT_BADGE_SIZE} from '../../../domain/clustering/pinGeometry';
import type {PlaceEntry} from '../../../domain/place/types';
import {radii} from '../../../styles/tokens';
import {NumberBadge} from '../../../ui/NumberBadge';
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
      <NumberBadge
        text={String(number)}
        diameter={COUNT_BADGE_SIZE}
        style={styles.badge}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  photo: {borderRadius: radii.thumbnail},
  badge: {position: 'absolute', top: -5, left: -5},
});
