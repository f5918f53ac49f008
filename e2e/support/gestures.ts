import type {Locator, Page} from '@playwright/test';

import type {Point} from '../../app/domain/geo/types';

const STEP_COUNT = 12;
const PINCH_START_RADIUS = 40;

/** Touches the screen, moves the fingers in steps and lifts them. `getFingers` takes the progress from 0 to 1. */
async function performTouchGesture(
  page: Page,
  getFingers: (progress: number) => Point[],
  holdMs: number = 0,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: getFingers(step / STEP_COUNT),
    });
    await page.waitForTimeout(step === 0 ? holdMs : 0);
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await session.detach();
}

/** Returns the centre of `target` once it has stopped moving. */
export async function getCenter(target: Locator): Promise<Point> {
  await target.scrollIntoViewIfNeeded();
  const {x, y, width, height} = (await target.boundingBox())!;
  return {x: x + width / 2, y: y + height / 2};
}

/** Spreads two fingers on `target` to `scale` times their first distance. */
export async function pinchElement(
  target: Locator,
  scale: number,
): Promise<void> {
  const {x, y} = await getCenter(target);
  await performTouchGesture(target.page(), progress => {
    const radius = PINCH_START_RADIUS * (1 + (scale - 1) * progress);
    return [
      {x: x - radius, y},
      {x: x + radius, y},
    ];
  });
}

/** Drags one finger from the centre of `target` by `offset`, after holding it for `holdMs`. */
export async function dragElement(
  target: Locator,
  offset: Point,
  holdMs: number = 0,
): Promise<void> {
  const {x, y} = await getCenter(target);
  await performTouchGesture(
    target.page(),
    progress => [{x: x + offset.x * progress, y: y + offset.y * progress}],
    holdMs,
  );
}
