import type {ReactElement} from 'react';
import {
  Circle,
  ClipPath,
  Defs,
  G,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';

import {useTheme} from '../../../styles/theme';
import {type LandmarkName, LANDMARKS} from './landmarks';
import {PAINT, SKIES} from './palette';

const RING_WIDTH = 3.5;
const SHADOW_SPREADS = [1, 3, 5, 7];

interface LandmarkPinProps {
  name: LandmarkName;
  x: number;
  y: number;
  radius: number;
  isSelected?: boolean;
}

/** A drawn stand-in for a photo pin, centred on (`x`, `y`). */
export function LandmarkPin({
  name,
  x,
  y,
  radius,
  isSelected = false,
}: LandmarkPinProps): ReactElement {
  const {colors} = useTheme();
  const {sky, shapes} = LANDMARKS[name];
  const [zenith, horizon] = SKIES[sky];
  const outerRadius = radius + RING_WIDTH;
  return (
    <G transform={`translate(${x} ${y})`}>
      {SHADOW_SPREADS.map(spread => (
        <Circle
          key={spread}
          cy={3}
          r={radius + spread}
          fill={PAINT.shadow}
          opacity={0.035}
        />
      ))}
      <Circle r={outerRadius} fill={isSelected ? colors.accent : colors.ring} />
      <G transform={`scale(${radius / 50}) translate(-50 -50)`}>
        <Defs>
          <ClipPath id={`${name}-clip`}>
            <Circle cx={50} cy={50} r={50} />
          </ClipPath>
          <LinearGradient id={`${name}-sky`} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={zenith} />
            <Stop offset={0.75} stopColor={horizon} />
          </LinearGradient>
        </Defs>
        <Circle cx={50} cy={50} r={50} fill={`url(#${name}-sky)`} />
        <G clipPath={`url(#${name}-clip)`}>
          {shapes.map(([paint, path]) => (
            <Path key={path} d={path} fill={PAINT[paint]} />
          ))}
        </G>
      </G>
    </G>
  );
}
