export const WHITE = '#fffaf0';
export const CREAM = '#fbe8c8';
export const SAND = '#eac08a';
export const STONE = '#cfc4b8';
export const BROWN = '#8a5138';
export const CLAY = '#cf6a45';
export const RED = '#e0402f';
export const ORANGE = '#f58a2e';
export const GOLD = '#fcc63d';
export const GREEN = '#43a561';
export const TEAL = '#22a3a0';
export const BLUE = '#3573c4';
export const VIOLET = '#7d55b3';
export const PINK = '#f581a6';
export const SLATE = '#55617f';
export const INK = '#262a47';
export const SHADOW = '#1c1c4030';
export const HIGHLIGHT = '#ffffff55';
export const RAINBOW = [RED, ORANGE, GOLD, GREEN, BLUE, VIOLET];

export interface Palette {
  skyTop: string;
  skyBottom: string;
  sun: string;
  /** Distant hills and buildings. */
  haze: string;
  grass: string;
  foliage: string;
  water: string;
  window: string;
  hasStars?: boolean;
}

const DAYLIGHT = {
  sun: '#fff6d6',
  grass: '#79bd5c',
  foliage: '#267a58',
  water: '#2c8fbe',
  window: '#35507a',
};
const AFTER_DARK = {
  sun: '#fff1c4',
  grass: '#2b5f6b',
  foliage: '#1a3c52',
  water: '#28407e',
  window: '#ffd772',
  hasStars: true,
};

export const PALETTES = {
  noon: {...DAYLIGHT, skyTop: '#2a8fdc', skyBottom: '#b4e6f5', haze: '#7dbbd9'},
  morning: {
    ...DAYLIGHT,
    skyTop: '#72bfe6',
    skyBottom: '#ffefc9',
    haze: '#a3cbc8',
  },
  mint: {...DAYLIGHT, skyTop: '#36b5ad', skyBottom: '#d9f3cf', haze: '#84ccb0'},
  fog: {...DAYLIGHT, skyTop: '#7fa9c9', skyBottom: '#eef3ee', haze: '#a9c3cc'},
  golden: {
    ...DAYLIGHT,
    skyTop: '#f6a53c',
    skyBottom: '#ffe9a8',
    haze: '#eeb26b',
    grass: '#9ab64c',
  },
  rose: {
    ...DAYLIGHT,
    skyTop: '#ee86a0',
    skyBottom: '#ffe2c2',
    haze: '#dfa0b0',
    grass: '#6fb083',
  },
  sunset: {
    ...DAYLIGHT,
    skyTop: '#d9507a',
    skyBottom: '#ffc56e',
    haze: '#d97b7c',
    grass: '#5d7f62',
    foliage: '#35505a',
    water: '#5a5a9c',
  },
  dusk: {
    ...AFTER_DARK,
    skyTop: '#41388c',
    skyBottom: '#f59a94',
    haze: '#8462a5',
  },
  night: {
    ...AFTER_DARK,
    skyTop: '#141c4d',
    skyBottom: '#4668b3',
    haze: '#2d3f82',
  },
} satisfies Record<string, Palette>;

export type PaletteName = keyof typeof PALETTES;
