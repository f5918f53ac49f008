import type {ReactElement} from 'react';
import {
  Image,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import type {PlaceEntry} from '../../domain/place/types';
import {useTheme} from '../../styles/theme';
import {Icon} from '../../ui/Icon';
import {CATEGORY_ICONS} from '../map/categoryIcons';
import {usePlacePhoto} from './usePlacePhoto';

interface PlacePhotoProps {
  place: PlaceEntry;
  /** Sets the size and the corner radius. */
  style: StyleProp<ViewStyle>;
  /** Of the category icon that replaces a missing photo. */
  iconSize?: number;
}

export function PlacePhoto({
  place,
  style,
  iconSize = 26,
}: PlacePhotoProps): ReactElement {
  const {colors} = useTheme();
  const {uri, isLoading} = usePlacePhoto(place);
  const showsIcon = uri === null && !isLoading;
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        {backgroundColor: showsIcon ? colors.accentSoft : colors.divider},
        style,
      ]}>
      {uri !== null && (
        <Image source={{uri}} fadeDuration={0} style={styles.image} />
      )}
      {showsIcon && (
        <Icon
          name={CATEGORY_ICONS[place.category]}
          size={iconSize}
          color="accentText"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {overflow: 'hidden', alignItems: 'center', justifyContent: 'center'},
  image: {width: '100%', height: '100%'},
});
