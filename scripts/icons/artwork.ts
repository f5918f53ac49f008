import sharp, {type OverlayOptions, type Sharp} from 'sharp';

/** The SVGs in assets/icon share one square canvas, sized for Android's 108 dp layers. */
const CANVAS_SIZE = 1536;

/** Side lengths of centred squares of the canvas. */
export const CROP_SIZES = {
  adaptiveLayer: CANVAS_SIZE,
  icon: 1024,
  pin: 720,
};

export type LayerName = 'background' | 'pin' | 'silhouette';

export interface Artwork {
  /** From bottom to top. */
  layers: LayerName[];
  cropSize: number;
  isRound?: boolean;
  /** Transparent margin on each side, as a fraction of the output size. */
  marginRatio?: number;
}

function createCircleMask(size: number): Buffer {
  const radius = size / 2;
  return Buffer.from(
    `<svg width="${size}" height="${size}"><circle cx="${radius}" cy="${radius}" r="${radius}"/></svg>`,
  );
}

/** Returns a square image of `sizePx` pixels. */
export async function renderArtwork(
  {layers, cropSize, isRound = false, marginRatio = 0}: Artwork,
  sizePx: number,
): Promise<Sharp> {
  const [bottomPath, ...upperPaths] = layers.map(
    name => `assets/icon/${name}.svg`,
  );
  const overlays: OverlayOptions[] = upperPaths.map(input => ({input}));
  const canvas = await sharp(bottomPath).composite(overlays).png().toBuffer();

  const offset = (CANVAS_SIZE - cropSize) / 2;
  const marginPx = Math.round(sizePx * marginRatio);
  const contentPx = sizePx - 2 * marginPx;
  const content = await sharp(canvas)
    .extract({left: offset, top: offset, width: cropSize, height: cropSize})
    .resize(contentPx)
    .composite(
      isRound ? [{input: createCircleMask(contentPx), blend: 'dest-in'}] : [],
    )
    .png()
    .toBuffer();

  return sharp(content).extend({
    top: marginPx,
    bottom: marginPx,
    left: marginPx,
    right: marginPx,
    background: 'transparent',
  });
}
