import type {ReactElement} from 'react';
import {Circle, G, Path, Rect} from 'react-native-svg';

import {createSeededRandom} from '../../../domain/random';
import {useTheme} from '../../../styles/theme';
import {CANVAS_HEIGHT, CANVAS_WIDTH} from './Canvas';
import {PAINT} from './palette';
import {createCirclePath} from './paths';

const STREET_XS = [-90, -35, 20, 85, 140, 200, 250, 315, 370, 425, 480];
const STREET_YS = [
  -60, -5, 45, 105, 155, 215, 265, 325, 380, 435, 490, 545, 600,
];
const BUILDING_INSET = 6;
const BUILDING_GAP = 2;
const GRID_TRANSFORM = `rotate(-14 ${CANVAS_WIDTH / 2} ${CANVAS_HEIGHT / 2})`;

const RIVER = 'M430 40C330 70 300 130 330 200S330 330 230 380S60 420-30 500';
const AVENUES =
  'M-20 120C90 150 160 90 250-10M-20 345L420 235M150 540L205 290L150-10';
const BRIDGES = 'M300 265L372 247M172 440L186 377M292 110L350 128';
const PARKS = 'M23 158h114v104H23zM203 48h44v54h-44zM253 438h114v104H253z';

/** Splits each block between the streets into four buildings of random sizes. */
function createBuildingsPath(): string {
  const random = createSeededRandom(7);
  function splitRange(start: number, end: number): number[][] {
    const middle = Math.round(start + (end - start) * (0.35 + 0.3 * random()));
    return [
      [start + BUILDING_INSET, middle],
      [middle + BUILDING_GAP, end - BUILDING_INSET],
    ];
  }
  return STREET_XS.slice(1)
    .flatMap((blockRight, column) =>
      STREET_YS.slice(1).flatMap((blockBottom, row) =>
        splitRange(STREET_XS[column], blockRight).flatMap(([left, right]) =>
          splitRange(STREET_YS[row], blockBottom).map(
            ([top, bottom]) => `M${left} ${top}H${right}V${bottom}H${left}Z`,
          ),
        ),
      ),
    )
    .join('');
}

function createTreesPath(): string {
  const random = createSeededRandom(3);
  return Array.from({length: 22}, () =>
    createCirclePath(32 + 96 * random(), 167 + 86 * random(), 3 + 3 * random()),
  ).join('');
}

/** An imaginary town in the colours of the app's map. */
export function CityMap(): ReactElement {
  const palette = useTheme().mapPalette;
  const streets = [
    ...STREET_XS.map(x => `M${x}-60V600`),
    ...STREET_YS.map(y => `M-90 ${y}H480`),
  ].join('');
  return (
    <G fill="none">
      <Rect width={CANVAS_WIDTH} height={CANVAS_HEIGHT} fill={palette.land} />
      <G transform={GRID_TRANSFORM}>
        <Path d={createBuildingsPath()} fill={palette.building} />
        <Path d={streets} stroke={palette.road} strokeWidth={5} />
        <Path d={PARKS} fill={palette.park} />
        <Path d={createTreesPath()} fill={PAINT.grass} opacity={0.25} />
      </G>
      <Path d={AVENUES} stroke={palette.roadCasing} strokeWidth={12} />
      <Path d={AVENUES} stroke={palette.majorRoad} strokeWidth={10} />
      <Path d={RIVER} stroke={palette.road} strokeWidth={58} />
      <Path d={RIVER} stroke={palette.park} strokeWidth={48} />
      <Path d={RIVER} stroke={palette.water} strokeWidth={34} />
      <Path d={BRIDGES} stroke={palette.majorRoad} strokeWidth={10} />
      <Circle
        cx={205}
        cy={289}
        r={17}
        fill={palette.park}
        stroke={palette.majorRoad}
        strokeWidth={9}
      />
    </G>
  );
}
