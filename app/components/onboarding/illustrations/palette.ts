/** The landmarks stand in for photos, so their colours are the same in both themes. */
export const PAINT = {
  white: '#FFFDF8',
  stone: '#F6E2B8',
  stoneShade: '#DDB783',
  opening: '#7C5138',
  terracotta: '#DB5F38',
  terracottaShade: '#B4462A',
  copper: '#5FB0A0',
  copperShade: '#43907F',
  grass: '#7DB96B',
  foliage: '#2F7552',
  water: '#3586BE',
  foam: '#A9D8F0',
  rock: '#56607F',
  rockShade: '#414A66',
  sun: '#FFE39A',
  shadow: '#000000',
} as const;

/** Gradient stops from the zenith to the horizon. */
export const SKIES = {
  day: ['#4B9FE8', '#CFEAFB'],
  dawn: ['#8FB4EE', '#FFD9C2'],
  sunset: ['#F0795B', '#FFD68F'],
} as const;

export const DAWN_PALETTE = {
  sky: ['#FFB08A', '#FFD3B0', '#FFF0D4'],
  orb: '#FFFAEB',
  cloud: '#FFF6EC',
  farRidge: '#E9B3A4',
  mountain: '#8A86B8',
  mountainShade: '#726FA3',
  snow: '#FFFDF8',
  snowShade: '#E3DFF2',
  nearRidge: '#5C8F86',
  forest: '#356B5C',
  lake: '#B9D9EC',
};

export const DUSK_PALETTE: typeof DAWN_PALETTE = {
  sky: ['#171B38', '#47375F', '#C0705E'],
  orb: '#FFE3B8',
  cloud: '#6B5578',
  farRidge: '#63466A',
  mountain: '#3A3A66',
  mountainShade: '#2D2D54',
  snow: '#D9D4EC',
  snowShade: '#A9A4CC',
  nearRidge: '#21404A',
  forest: '#152E33',
  lake: '#24405C',
};
