import type {ReactElement} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';

import {useTheme} from '../../styles/theme';

const RING_RADII = [25, 50, 75];
/** A 60° sector that points up, in the 202-unit view box. */
const VIEW_CONE_PATH = 'M0 0 L-50 -86.6 A100 100 0 0 1 50 -86.6 Z';

interface DialFaceProps {
  size: number;
  /** Shows where the phone points. */
  hasViewCone: boolean;
}

export function DialFace({size, hasViewCone}: DialFaceProps): ReactElement {
  const {colors} = useTheme();
  const ringProps = {
    stroke: colors.accent,
    strokeOpacity: 0.4,
    strokeWidth: 0.7,
  };
  return (
    <Svg width={size} height={size} viewBox="-101 -101 202 202">
      <Circle r={100} fill={colors.accent} fillOpacity={0.09} {...ringProps} />
      {RING_RADII.map(radius => (
        <Circle key={radius} r={radius} fill="none" {...ringProps} />
      ))}
      {hasViewCone && (
        <Path d={VIEW_CONE_PATH} fill={colors.accent} fillOpacity={0.18} />
      )}
      <Circle r={13} fill={colors.userLocationHalo} />
      <Circle
        r={6}
        fill={colors.userLocation}
        stroke={colors.ring}
        strokeWidth={2.2}
      />
    </Svg>
  );
}
