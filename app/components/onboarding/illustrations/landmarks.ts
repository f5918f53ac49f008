import {PAINT, type SKIES} from './palette';
import {createArchPath, createCirclePath, repeatPath} from './paths';

type Shape = [paint: keyof typeof PAINT, path: string];

/** A picture in a 100 x 100 box, with its shapes from back to front. */
interface Landmark {
  sky: keyof typeof SKIES;
  shapes: Shape[];
}

const LAWN: Shape = ['grass', 'M0 80Q50 75 100 80V100H0Z'];
const WAVES: Shape = [
  'foam',
  'M22 83h16v1.5H22zM52 89h20v1.5H52zM66 80h14v1.5H66z',
];
const CLOUD_OUTLINE = 'a4 4 0 0 1 1-8a6 6 0 0 1 11-2a5 5 0 0 1 3 10z';
const CYPRESS_OUTLINE = 'q-5-16 3-32q8 16 3 32z';

export const LANDMARKS = {
  arena: {
    sky: 'day',
    shapes: [
      ['white', `M66 27${CLOUD_OUTLINE}`],
      ['stoneShade', 'M50 36Q72 35 90 43V82H50Z'],
      ['stone', 'M10 82V33Q30 25 54 27L60 43L68 45L72 60L90 62V82Z'],
      ['stoneShade', 'M10 41H59.3L60 43H10ZM10 59H72V61H10Z'],
      ['opening', repeatPath('h3v4h-3z', {x: 17, y: 33, count: 4, step: 10})],
      [
        'opening',
        repeatPath(createArchPath(6, 11), {x: 13, y: 57, count: 7, step: 11}),
      ],
      [
        'opening',
        repeatPath(createArchPath(6, 14), {x: 13, y: 78, count: 7, step: 11}),
      ],
      LAWN,
    ],
  },
  cathedral: {
    sky: 'sunset',
    shapes: [
      ['white', 'M49.3 8h1.4v8h-1.4zM46 25v-7l4-4l4 4v7z'],
      ['copper', 'M31 48Q31 27 50 23Q69 27 69 48Z'],
      ['copperShade', 'M50 23Q69 27 69 48H58Q59 32 50 23Z'],
      ['stoneShade', 'M30 47H70V64H30ZM14 64H86V84H14Z'],
      [
        'opening',
        repeatPath(createArchPath(3, 7), {x: 34, y: 57, count: 5, step: 7.2}),
      ],
      ['white', 'M27 66L50 55L73 66H70V84H30V66Z'],
      [
        'opening',
        repeatPath(createArchPath(6, 12), {x: 36, y: 80, count: 3, step: 11}),
      ],
      [
        'foliage',
        repeatPath(CYPRESS_OUTLINE, {x: 13, y: 82, count: 2, step: 68}),
      ],
      LAWN,
    ],
  },
  bridge: {
    sky: 'day',
    shapes: [
      ['white', `M42 27${CLOUD_OUTLINE}`],
      ['grass', 'M0 60Q22 44 50 62Q76 50 100 58V76H0Z'],
      ['water', 'M0 72H100V100H0Z'],
      [
        'terracotta',
        'M0 56Q18 48 28 27Q50 72 72 27Q82 48 100 56v2Q82 51 72 31Q50 75 28 31Q18 51 0 58Z',
      ],
      [
        'terracotta',
        'M14 48h1v15h-1zM38 43h1v20h-1zM49.5 50h1v13h-1zM61 43h1v20h-1zM85 48h1v15h-1z',
      ],
      [
        'terracottaShade',
        repeatPath('h5v54h-5z', {x: 25.5, y: 24, count: 2, step: 44}),
      ],
      ['terracotta', 'M0 62H100V66H0Z'],
      WAVES,
    ],
  },
  lighthouse: {
    sky: 'dawn',
    shapes: [
      ['sun', 'M50 28L100 14V42ZM50 28L0 18V38Z'],
      ['water', 'M0 68H100V100H0Z'],
      ['white', 'M44 34H56L60 76H40Z'],
      [
        'terracotta',
        'M43.2 42H56.8L57.6 51H42.4ZM41.5 60H58.5L59.3 69H40.7ZM43 23L50 15L57 23Z',
      ],
      ['rockShade', 'M41 32H59V35H41ZM45 23h1.5v9H45zM53.5 23H55v9h-1.5z'],
      WAVES,
      ['rock', 'M18 100L28 80L38 74H62L70 82L64 100Z'],
    ],
  },
  temple: {
    sky: 'day',
    shapes: [
      [
        'foliage',
        repeatPath(CYPRESS_OUTLINE, {x: 9, y: 80, count: 2, step: 76}),
      ],
      ['opening', 'M25 44H75V74H25Z'],
      ['stone', 'M18 39L50 23L82 39V45H18ZM17 72H83V80H17Z'],
      ['stoneShade', 'M32 37L50 28L68 37ZM13 76H87V82H13Z'],
      [
        'white',
        repeatPath('h5.5v27h-5.5z', {x: 22, y: 45, count: 6, step: 10.1}),
      ],
      LAWN,
    ],
  },
  castle: {
    sky: 'dawn',
    shapes: [
      ['sun', createCirclePath(74, 30, 9)],
      ['stoneShade', `M26 54H74V82H26ZM41 34H59V56H41Z`],
      ['stone', repeatPath('h14v36h-14z', {x: 20, y: 46, count: 2, step: 46})],
      [
        'terracotta',
        `M38 35L50 13L62 35Z${repeatPath('l10-17l10 17z', {x: 17, y: 47, count: 2, step: 46})}`,
      ],
      [
        'opening',
        repeatPath(createArchPath(4, 7), {x: 25, y: 60, count: 2, step: 46}),
      ],
      [
        'opening',
        `M44 80${createArchPath(12, 17)}M48 48${createArchPath(4, 8)}`,
      ],
      LAWN,
    ],
  },
} satisfies Record<string, Landmark>;

export type LandmarkName = keyof typeof LANDMARKS;
