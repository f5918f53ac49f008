import {PALETTES, type PaletteName} from './palettes';
import {drawSky} from './scenery';
import {BUILDING_SCENES} from './scenes/buildings';
import {EUROPEAN_SCENES} from './scenes/europe';
import {HOUSE_SCENES} from './scenes/houses';
import {NATURE_SCENES} from './scenes/nature';
import {OBJECT_SCENES} from './scenes/objects';
import {STREET_SCENES} from './scenes/streets';
import {WORLD_SCENES} from './scenes/world';
import {STRUCTURE_SCENES} from './scenes/structures';
import {GARDEN_SCENES} from './scenes/gardens';
import {PLAYGROUND_SCENES} from './scenes/playgrounds';
import {AMERICAN_SCENES} from './scenes/americas';
import {joinSvg, SHADE_FILTER} from './shapes';

const SCENES = {
  ...BUILDING_SCENES,
  ...EUROPEAN_SCENES,
  ...HOUSE_SCENES,
  ...NATURE_SCENES,
  ...OBJECT_SCENES,
  ...STREET_SCENES,
  ...WORLD_SCENES,
  ...AMERICAN_SCENES,
  ...PLAYGROUND_SCENES,
  ...GARDEN_SCENES,
  ...STRUCTURE_SCENES,
};

export type Illustration = [scene: keyof typeof SCENES, palette: PaletteName];

export const ILLUSTRATION_SIZE = {width: 1600, height: 1000};

/**
 * Returns an SVG document in the style of a travel poster. The view box is
 * inset, so that partly covered edge pixels are opaque.
 */
export function drawIllustration([scene, paletteName]: Illustration): string {
  const palette = PALETTES[paletteName];
  const {width, height} = ILLUSTRATION_SIZE;
  return joinSvg([
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="-158 1.25 316 197.5">`,
    SHADE_FILTER,
    drawSky(palette, scene.length + paletteName.length),
    SCENES[scene](palette),
    '</svg>',
  ]);
}
