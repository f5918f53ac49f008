import {memo, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Svg, {Circle as SvgCircle} from 'react-native-svg';

import type {Circle} from '../../domain/geo/types';
import {getPlaceKey} from '../../domain/place/identity';
import type {RadarHit} from '../../domain/radar/findPlacesInRange';
import {layOutDial} from '../../domain/radar/layOutDial';
import {useAppDispatch} from '../../redux/hooks';
import {placeSelected} from '../../redux/selectionSlice';
import {useTheme} from '../../styles/theme';
import {sizes} from '../../styles/tokens';
import {Text} from '../../ui/Text';
import {Touchable} from '../../ui/Touchable';
import {PhotoPin} from '../map/PhotoPin';
import {useHeading} from '../place/HeadingProvider';
import {DialFace} from './DialFace';

const MAX_DIAL_SIZE = 240;
const WINDOW_HEIGHT_SHARE = 0.29;
const PHOTO_SIZE = 32;
const DOT_RADIUS = 2.5;

interface RadarDialProps {
  /** Most notable first. */
  hits: readonly RadarHit[];
  /** Null while locating. */
  range: Circle | null;
}

/** Turns with the compass. To screen readers it is one picture, as the list below holds the same places. */
export const RadarDial = memo(function RadarDialContent({
  hits,
  range,
}: RadarDialProps): ReactElement {
  const {t} = useTranslation('radar');
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const heading = useHeading();
  const {height} = useWindowDimensions();
  const size = Math.min(
    MAX_DIAL_SIZE,
    Math.round(height * WINDOW_HEIGHT_SHARE),
  );
  const center = size / 2;
  const layout =
    range && layOutDial(hits, range, center - PHOTO_SIZE / 2, PHOTO_SIZE);
  const turnStyle = useAnimatedStyle(() => ({
    transform: [{rotate: `${heading ? -heading.get() : 0}deg`}],
  }));
  const uprightStyle = useAnimatedStyle(() => ({
    transform: [{rotate: `${heading ? heading.get() : 0}deg`}],
  }));
  return (
    <View
      accessible
      role="img"
      aria-label={t('dial')}
      style={[styles.dial, {width: size, height: size}]}>
      <DialFace size={size} hasViewCone={Boolean(heading)} />
      <Animated.View style={[StyleSheet.absoluteFill, turnStyle]}>
        <Svg width={size} height={size}>
          {layout?.dots.map(({x, y}, index) => (
            <SvgCircle
              key={index}
              cx={center + x}
              cy={center + y}
              r={DOT_RADIUS}
              fill={colors.accent}
            />
          ))}
        </Svg>
        <Animated.View style={[styles.north, uprightStyle]}>
          <Text variant="small" color="textSecondary" allowFontScaling={false}>
            {t('north')}
          </Text>
        </Animated.View>
        {layout?.photos.map(({x, y, place}) => (
          <Animated.View
            key={getPlaceKey(place)}
            style={[
              styles.pin,
              {left: center + x, top: center + y},
              uprightStyle,
            ]}>
            <Touchable
              aria-hidden
              tabIndex={-1}
              testID="dial-photo"
              hitSlop={(sizes.touchTarget - PHOTO_SIZE) / 2}
              onPress={() => dispatch(placeSelected(place))}>
              <PhotoPin place={place} diameter={PHOTO_SIZE} />
            </Touchable>
          </Animated.View>
        ))}
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  dial: {alignSelf: 'center'},
  north: {position: 'absolute', top: 3, alignSelf: 'center'},
  pin: {
    position: 'absolute',
    marginLeft: -PHOTO_SIZE / 2,
    marginTop: -PHOTO_SIZE / 2,
  },
});
