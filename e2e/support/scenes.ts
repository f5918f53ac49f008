import path from 'node:path';

import {getCircleBoundingBox} from '../../app/domain/geo/boundingBox';
import type {BoundingBox} from '../../app/domain/geo/types';
import type {FakeServer} from '../../dev/server/startFakeServer';
import type {AppDriver} from './AppDriver';
import {test} from './fixtures';

const OUTPUT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY ?? 'screenshots';
const REGULAR_SIZE = {width: 390, height: 844};
const SMALL_SIZE = {width: 320, height: 568};
const VARIANTS = [
  {name: 'light', colorScheme: 'light', size: REGULAR_SIZE, fontScale: 1},
  {name: 'dark', colorScheme: 'dark', size: REGULAR_SIZE, fontScale: 1},
  {name: 'dark-small', colorScheme: 'dark', size: SMALL_SIZE, fontScale: 1},
  {name: 'light-small', colorScheme: 'light', size: SMALL_SIZE, fontScale: 1},
  {name: 'large-text', colorScheme: 'light', size: REGULAR_SIZE, fontScale: 2},
] as const;
const CITY_REGION_RADIUS_M = 400;
const QUIET_PERIOD_MS = 400;
const MAX_SETTLE_MS = 8000;

/** Waits until the map is idle and the DOM stops changing, or for `MAX_SETTLE_MS` if it animates. */
async function waitUntilSettled({page}: AppDriver): Promise<void> {
  await page.evaluate(
    async ({quietPeriodMs, maxSettleMs}) => {
      const deadlineMs = Date.now() + maxSettleMs;
      let isChanging = true;
      const observer = new MutationObserver(() => (isChanging = true));
      observer.observe(document.body, {
        subtree: true,
        childList: true,
        attributes: true,
      });
      while (isChanging && Date.now() < deadlineMs) {
        isChanging = false;
        await new Promise(resolve => setTimeout(resolve, quietPeriodMs));
        await new Promise(requestAnimationFrame);
        const map = window.wayside.getVisibleMap();
        isChanging ||= map !== null && (!map.loaded() || map.isMoving());
      }
      observer.disconnect();
    },
    {quietPeriodMs: QUIET_PERIOD_MS, maxSettleMs: MAX_SETTLE_MS},
  );
}

async function showVariant(
  app: AppDriver,
  {colorScheme, size, fontScale}: (typeof VARIANTS)[number],
): Promise<void> {
  await app.page.emulateMedia({colorScheme});
  await app.page.setViewportSize(size);
  await app.setFontScale(fontScale);
  await waitUntilSettled(app);
}

/** Returns a region that downloads quickly: the whole sample, or the centre of a city. */
export function getSceneBoundingBox({dataset}: FakeServer): BoundingBox {
  return dataset.isSample
    ? dataset.boundingBox
    : getCircleBoundingBox({
        center: dataset.startPosition,
        radiusM: CITY_REGION_RADIUS_M,
      });
}

interface SceneFixtures {
  /**
   * Saves the current screen as `screenshots/VARIANT/name.png`. `trigger` runs
   * in each variant, for a state that passes by itself, such as a toast.
   */
  capture(name: string, trigger?: () => Promise<void>): Promise<void>;
}

export const scene = test.extend<SceneFixtures>({
  serverOptions: {datasetDirectory: process.env.DATASET_DIRECTORY},
  async capture({app}, provide, {project}) {
    const variants = VARIANTS.filter(({name}) =>
      ['all', name].includes(project.name),
    );
    await provide(async (name, trigger) => {
      for (const variant of variants) {
        await showVariant(app, variant);
        if (trigger) {
          await trigger();
          await waitUntilSettled(app);
        }
        await app.page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, variant.name, `${name}.png`),
        });
      }
      if (variants.at(-1) !== VARIANTS[0]) {
        await showVariant(app, VARIANTS[0]);
      }
    });
  },
});

export {expect} from './fixtures';
