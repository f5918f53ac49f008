import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';

import type {PlaceEntry} from '../../domain/place/types';
import {useTheme} from '../../styles/theme';
import {shadows} from '../../styles/tokens';
import {Icon} from '../../ui/Icon';
import {CATEGORY_ICONS} from '../place/categoryIcons';
import {usePlacePhoto} from '../place/usePlacePhoto';

const RING_WIDTH = 2;
const SELECTED_RING_WIDTH = 4;
const ICON_SHARE = 0.46;

interface PhotoPinProps {
  place: PlaceEntry;
  /** In points, including the ring. */
  diameter: number;
  isSelected?: boolean;
  onPhotoLoad?(): void;
}

/** A round photo in a ring, or the category's icon until there is one. On a map, use PlaceMarker. */
export function PhotoPin({
  place,
  diameter,
  isSelected = false,
  onPhotoLoad,
}: PhotoPinProps): ReactElement {
  const {colors} = useTheme();
  const {uri} = usePlacePhoto(place);
  const ringWidth = isSelected ? SELECTED_RING_WIDTH : RING_WIDTH;
  const photoDiameter = diameter - 2 * ringWidth;
  const photoStyle = {
    width: photoDiameter,
    height: photoDiameter,
    borderRadius: photoDiameter / 2,
  };
  return (
    <View
      aria-hidden
      style={[
        styles.ring,
        {
          padding: ringWidth,
          borderRadius: diameter / 2,
          backgroundColor: isSelected ? colors.accent : colors.ring,
        },
      ]}>
      <View
        style={[styles.face, photoStyle, {backgroundColor: colors.accentSoft}]}>
        {uri === null ? (
          <Icon
            name={CATEGORY_ICONS[place.category]}
            size={Math.round(diameter * ICON_SHARE)}
            color="accentText"
          />
        ) : (
          <Image
            source={{uri}}
            fadeDuration={0}
            // Decodes at the pin's size on Android instead of the thumbnail's.
            resizeMethod="resize"
            onLoad={onPhotoLoad}
            style={photoStyle}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {alignSelf: 'center', boxShadow: shadows.floating},
  face: {alignItems: 'center', justifyContent: 'center'},
});
