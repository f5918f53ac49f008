import type {Palette} from './palettes';
import type {Svg} from './shapes';

/** Each scene draws everything in front of the sky. */
export type SceneSet = Record<string, (palette: Palette) => Svg>;
