import type {ReactElement} from 'react';
import {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';

import {useTheme} from '../../../styles/theme';
import {CANVAS_HEIGHT, CANVAS_WIDTH} from './Canvas';
import {DAWN_PALETTE, DUSK_PALETTE, PAINT} from './palette';
import {repeatPath} from './paths';

const HORIZON_Y = 372;
const ORB_HALOS = [
  {radius: 84, opacity: 0.12},
  {radius: 58, opacity: 0.2},
  {radius: 36, opacity: 1},
];
const CLOUD =
  'a8 8 0 0 1 2-16a14 14 0 0 1 26-6a11 11 0 0 1 17 7a7.5 7.5 0 0 1 1 15z';
const PINE = 'l9-15h-4l7-13h-3l6-14l6 14h-3l7 13h-4l9 15z';
const MOUNTAIN_SHAPES = [
  ['farRidge', 'M0 300L48 268L110 310L290 300L345 262L390 290V372H0Z'],
  ['mountain', 'M-10 372Q100 310 152 186H188Q240 310 370 372Z'],
  ['mountainShade', 'M176 186H188Q240 310 370 372H214Q186 290 176 186Z'],
  [
    'snow',
    'M152 186H188Q200 214 215 238L198 230L188 250L172 230L156 250L146 230L125 238Q140 214 152 186Z',
  ],
  ['snowShade', 'M176 186H188Q200 214 215 238L198 230L188 250L182 243Z'],
] as const;
const PAGODA_FLOORS = [
  {y: 366, scale: 1},
  {y: 343, scale: 0.86},
  {y: 323, scale: 0.72},
  {y: 306, scale: 0.58},
];

/** A pagoda by a lake below a volcano, at dawn or, in the dark theme, at dusk. */
export function Landscape(): ReactElement {
  const palette = useTheme().isDark ? DUSK_PALETTE : DAWN_PALETTE;
  return (
    <G>
      <Defs>
        <LinearGradient id="landscape-sky" x1={0} y1={0} x2={0} y2={1}>
          {palette.sky.map((color, index) => (
            <Stop key={color} offset={index / 2} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect
        width={CANVAS_WIDTH}
        height={HORIZON_Y}
        fill="url(#landscape-sky)"
      />
      {ORB_HALOS.map(({radius, opacity}) => (
        <Circle
          key={radius}
          cx={262}
          cy={196}
          r={radius}
          fill={palette.orb}
          opacity={opacity}
        />
      ))}
      <Path
        d={`M28 196${CLOUD}M312 132${CLOUD}M120 104${CLOUD}`}
        fill={palette.cloud}
        opacity={0.75}
      />
      {MOUNTAIN_SHAPES.map(([paint, path]) => (
        <Path key={paint} d={path} fill={palette[paint]} />
      ))}
      <Rect
        y={HORIZON_Y - 1}
        width={CANVAS_WIDTH}
        height={CANVAS_HEIGHT - HORIZON_Y + 1}
        fill={palette.lake}
      />
      <Path
        d="M0 340Q70 322 150 358Q230 366 280 352T390 330V374H0Z"
        fill={palette.nearRidge}
      />
      {PAGODA_FLOORS.map(({y, scale}) => (
        <G key={y} transform={`translate(312 ${y}) scale(${scale})`}>
          <Path d="M-17 0V-18H17V0Z" fill={PAINT.terracotta} />
          <Path d="M-4-2V-12H4V-2Z" fill={PAINT.sun} />
          <Path
            d="M-33-19Q-18-19-11-27H11Q18-19 33-19Q30-14 22-14H-22Q-30-14-33-19Z"
            fill={PAINT.rockShade}
          />
        </G>
      ))}
      <Path d="M309 292L312 268L315 292Z" fill={PAINT.rockShade} />
      <Path
        d={repeatPath(PINE, {x: -8, y: 378, count: 4, step: 23})}
        fill={palette.forest}
      />
      <Path d={`M348 372${PINE}M368 368${PINE}`} fill={palette.forest} />
      <Path
        d="M0 372H90Q110 380 130 384H0ZM236 384Q280 362 330 364H390V384Z"
        fill={palette.forest}
      />
    </G>
  );
}
