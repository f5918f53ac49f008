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
const PHOTO_SHARE_OF_DIAL = 0.14;
const MIN_PHOTO_SIZE = 26;
const NORTH_MARK_SIZE = 16;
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
  const photoSize = Math.max(
    MIN_PHOTO_SIZE,
    Math.round(size * PHOTO_SHARE_OF_DIAL),
  );
  const layout =
    range && layOutDial(hits, range, center - photoSize / 2, photoSize);
  const turnStyle = useAnimatedStyle(() => ({
    transform: [{rotate: `${heading ? -heading.get() : 0}deg`}],
  }));
  const uprightStyle = useAnimatedStyle(() => ({
    transform: [{rotate: `${heading ? heading.get() : 0}deg`}],
  }));
  return (
    <View style={[styles.dial, {width: size, height: size}]}>
      <View
        accessible
        role="img"
        aria-label={t('dial')}
        style={StyleSheet.absoluteFill}>
        <DialFace size={size} hasViewCone={Boolean(heading)} />
      </View>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, turnStyle]}>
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
        {layout?.photos.map(({x, y, place}) => (
          <Animated.View
            key={getPlaceKey(place)}
            style={[
              styles.pin,
              {
                left: center + x - photoSize / 2,
                top: center + y - photoSize / 2,
              },
              uprightStyle,
            ]}>
            <Touchable
              tabIndex={-1}
              testID="dial-photo"
              hitSlop={(sizes.touchTarget - photoSize) / 2}
              onPress={() => dispatch(placeSelected(place))}>
              <PhotoPin place={place} diameter={photoSize} />
            </Touchable>
          </Animated.View>
        ))}
        <Animated.View
          style={[
            styles.north,
            {backgroundColor: colors.surface},
            uprightStyle,
          ]}>
          <Text variant="small" color="textSecondary" allowFontScaling={false}>
            {t('north')}
          </Text>
        </Animated.View>
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  dial: {marginTop: NORTH_MARK_SIZE / 2, alignSelf: 'center'},
  north: {
    position: 'absolute',
    top: -NORTH_MARK_SIZE / 2,
    width: NORTH_MARK_SIZE,
    height: NORTH_MARK_SIZE,
    borderRadius: NORTH_MARK_SIZE / 2,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  pin: {position: 'absolute'},
});
