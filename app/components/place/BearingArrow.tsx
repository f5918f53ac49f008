import type {ReactElement} from 'react';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';

import type {ColorName} from '../../styles/colors';
import {useTheme} from '../../styles/theme';
import {useHeading} from './HeadingProvider';

interface BearingArrowProps {
  /** Degrees clockwise from north. */
  bearing: number;
  size?: number;
  color?: ColorName;
}

/** Follows the compass inside a HeadingProvider; otherwise north is up. */
export function BearingArrow({
  bearing,
  size = 14,
  color = 'accentText',
}: BearingArrowProps): ReactElement {
  const {colors} = useTheme();
  const heading = useHeading();
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{rotate: `${bearing - (heading ? heading.get() : 0)}deg`}],
  }));
  return (
    <Animated.View aria-hidden testID="bearing-arrow" style={rotationStyle}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d="M12 1 21 22 12 17 3 22Z" fill={colors[color]} />
      </Svg>
    </Animated.View>
  );
}
