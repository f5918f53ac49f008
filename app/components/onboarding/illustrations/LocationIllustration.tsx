import type {ReactElement} from 'react';
import {Circle, Defs, G, Path, RadialGradient, Stop} from 'react-native-svg';

import {useTheme} from '../../../styles/theme';
import {Canvas} from './Canvas';
import {CityMap} from './CityMap';
import {LandmarkPin} from './LandmarkPin';

const RING_RADII = [58, 112, 166];
const HEADING_CONE = 'M0 0L48-159A166 166 0 0 1 156-57Z';

/** The user's dot with radar rings, facing a landmark. */
export function LocationIllustration(): ReactElement {
  const {colors} = useTheme();
  return (
    <Canvas>
      <CityMap />
      <G transform="translate(195 275)">
        <Defs>
          <RadialGradient
            id="heading-cone"
            gradientUnits="userSpaceOnUse"
            cx={0}
            cy={0}
            r={166}>
            <Stop
              offset={0}
              stopColor={colors.userLocation}
              stopOpacity={0.55}
            />
            <Stop offset={1} stopColor={colors.userLocation} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        {RING_RADII.map(radius => (
          <Circle
            key={radius}
            r={radius}
            fill={colors.userLocation}
            fillOpacity={0.05}
            stroke={colors.userLocation}
            strokeOpacity={0.35}
            strokeWidth={1.5}
          />
        ))}
        <Path d={HEADING_CONE} fill="url(#heading-cone)" />
        <Circle r={27} fill={colors.userLocationHalo} />
        <Circle
          r={13}
          fill={colors.userLocation}
          stroke={colors.ring}
          strokeWidth={4.5}
        />
        <LandmarkPin name="bridge" x={86} y={-90} radius={45} isSelected />
        <LandmarkPin name="castle" x={-92} y={-66} radius={32} />
        <LandmarkPin name="temple" x={-88} y={70} radius={27} />
        <LandmarkPin name="cathedral" x={104} y={52} radius={29} />
      </G>
    </Canvas>
  );
}
