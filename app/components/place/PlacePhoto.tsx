import {type ReactElement, useState} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';

import type {PlaceEntry} from '../../domain/place/types';
import {useTheme} from '../../styles/theme';
import {durationsMs} from '../../styles/tokens';
import {Icon} from '../../ui/Icon';
import {CATEGORY_ICONS} from './categoryIcons';
import {usePlacePhoto} from './usePlacePhoto';

const FADE_IN = FadeIn.duration(durationsMs.medium);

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
  // A photo that is ready on the first render appears with its row.
  const [wasLoading] = useState(isLoading);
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
        <Animated.Image
          entering={wasLoading ? FADE_IN : undefined}
          source={{uri}}
          fadeDuration={0}
          style={styles.image}
        />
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
