import type {ReactElement} from 'react';
import {Path} from 'react-native-svg';

import {useTheme} from '../../../styles/theme';
import {Canvas} from './Canvas';
import {CityMap} from './CityMap';
import {LandmarkPin} from './LandmarkPin';

const WALK =
  'M72 190Q120 146 184 144T312 168Q290 240 200 250T78 338Q170 400 302 346';

/** Landmarks on a map, joined by a walk. */
export function PurposeIllustration(): ReactElement {
  const {colors} = useTheme();
  return (
    <Canvas>
      <CityMap />
      <Path
        d={WALK}
        fill="none"
        stroke={colors.accent}
        strokeWidth={5}
        strokeLinecap="round"
        strokeDasharray="0.1 10"
      />
      <LandmarkPin name="castle" x={72} y={190} radius={36} />
      <LandmarkPin name="temple" x={184} y={144} radius={24} />
      <LandmarkPin name="bridge" x={316} y={178} radius={39} />
      <LandmarkPin name="cathedral" x={78} y={338} radius={40} />
      <LandmarkPin name="lighthouse" x={302} y={346} radius={33} />
      <LandmarkPin name="arena" x={196} y={256} radius={56} />
    </Canvas>
  );
}
