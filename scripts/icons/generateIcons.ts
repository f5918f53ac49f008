import {mkdir} from 'node:fs/promises';
import {dirname} from 'node:path';

import type {Sharp} from 'sharp';

import {type Artwork, CROP_SIZES, renderArtwork} from './artwork';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Wayside/Images.xcassets';
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const SPLASH_LOGO_SIZE = 144;
/** Android centres the splash logo on a canvas of this many dp. */
const ANDROID_SPLASH_CANVAS_SIZE = 288;

const ICON: Artwork = {
  layers: ['background', 'pin'],
  cropSize: CROP_SIZES.icon,
};
const ROUND_ICON: Artwork = {...ICON, isRound: true};

/** Resource type, resource name, size in dp, artwork. */
const ANDROID_IMAGES: Array<[string, string, number, Artwork]> = [
  ['mipmap', 'ic_launcher', 48, {...ROUND_ICON, marginRatio: 1 / 24}],
  [
    'mipmap',
    'ic_launcher_background',
    108,
    {layers: ['background'], cropSize: CROP_SIZES.adaptiveLayer},
  ],
  [
    'mipmap',
    'ic_launcher_foreground',
    108,
    {layers: ['pin'], cropSize: CROP_SIZES.adaptiveLayer},
  ],
  [
    'mipmap',
    'ic_launcher_monochrome',
    108,
    {layers: ['silhouette'], cropSize: CROP_SIZES.adaptiveLayer},
  ],
  [
    'drawable',
    'ic_notification',
    24,
    {layers: ['silhouette'], cropSize: CROP_SIZES.pin},
  ],
  [
    'drawable',
    'splash_logo',
    ANDROID_SPLASH_CANVAS_SIZE,
    {
      ...ROUND_ICON,
      marginRatio: (1 - SPLASH_LOGO_SIZE / ANDROID_SPLASH_CANVAS_SIZE) / 2,
    },
  ],
];

async function writePng(path: string, image: Sharp): Promise<void> {
  await mkdir(dirname(path), {recursive: true});
  await image.png({compressionLevel: 9}).toFile(path);
}

async function generateAndroidImages(): Promise<void> {
  for (const [type, name, sizeDp, artwork] of ANDROID_IMAGES) {
    for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
      await writePng(
        `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`,
        await renderArtwork(artwork, sizeDp * scale),
      );
    }
  }
}

/** Xcode derives every icon size from the 1024 px images. */
async function generateIosImages(): Promise<void> {
  const iconSet = `${IOS_ASSETS}/AppIcon.appiconset`;
  // The App Store rejects an icon with an alpha channel.
  await writePng(
    `${iconSet}/icon.png`,
    (await renderArtwork(ICON, 1024)).removeAlpha(),
  );
  // iOS supplies the background of the dark and tinted icons.
  await writePng(
    `${iconSet}/icon-dark.png`,
    await renderArtwork({...ICON, layers: ['pin']}, 1024),
  );
  await writePng(
    `${iconSet}/icon-tinted.png`,
    await renderArtwork({...ICON, layers: ['silhouette']}, 1024),
  );
  for (const scale of [2, 3]) {
    await writePng(
      `${IOS_ASSETS}/SplashLogo.imageset/logo@${scale}x.png`,
      await renderArtwork(ROUND_ICON, SPLASH_LOGO_SIZE * scale),
    );
  }
}

void Promise.all([generateAndroidImages(), generateIosImages()]);
