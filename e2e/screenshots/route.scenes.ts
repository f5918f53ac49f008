import {getCircleBoundingBox} from '../../app/domain/geo/boundingBox';
import {dragElement} from '../support/gestures';
import {
  addStops,
  getButton,
  getPlacePosition,
  getStopRows,
  moveFirstStopLater,
  planDay,
  readStopTitles,
  saveRoute,
  setAvailableTime,
} from '../support/route';
import {openMainTab, openSavedTab} from '../support/savedItems';
import {expect, scene} from '../support/scenes';

const MINUTE_MS = 60_000;
const MORNING_MS = new Date(2027, 0, 10, 10).getTime();

scene('route builder', async ({app, page, server, capture}) => {
  const bbox = getCircleBoundingBox({
    center: server.dataset.startPosition,
    radiusM: 1500,
  });
  await app.launch({timeMs: MORNING_MS, regions: [{name: 'Centre', bbox}]});
  await openMainTab(page, 'Route');
  await capture('route-empty');
  await planDay(page);
  await capture('route-planned');
  await getStopRows(page).nth(1).click();
  await capture('route-stop');
  await getButton(page, 'Close').click();
  await getButton(page, /^Available time/).click();
  await page.getByRole('radio', {name: '2 h'}).click();
  await capture('route-hours');
  await getButton(page, 'Done').click();
  await capture('route-over-time');
  await dragElement(page.getByText('estimated'), {x: 0, y: -300});
  await capture('route-expanded');
  await page.getByRole('switch', {name: 'Return to start'}).click();
  await page.mouse.wheel(0, 2000);
  await capture('route-return');
  await openMainTab(page, 'Map');
  await capture('route-tray');
});

scene('route start', async ({app, page, capture}) => {
  await app.launch({timeMs: MORNING_MS});
  await openMainTab(page, 'Route');
  await getButton(page, /^Start point/).click();
  await capture('route-start-point');
  await page.getByRole('searchbox').fill('zzzz');
  await capture('route-start-no-results');
  await getButton(page, 'Close').click();
  await getButton(page, /^Start time/).click();
  await capture('route-start-time');
  await getButton(page, 'Choose a time').click();
  await capture('route-time-picker');
});

scene('route without location', async ({app, page, server, capture}) => {
  await app.launch({
    device: {locationPermission: 'blocked', uses24HourClock: false},
    timeMs: new Date(2027, 0, 10, 23, 45).getTime(),
  });
  const [first, second] = server.dataset.isSample
    ? ['Painted Ladies', 'Colosseum']
    : ['Colosseum', 'Roman Forum'];
  await openMainTab(page, 'Route');
  await capture('route-denied');
  await addStops(page, [first]);
  await capture('route-one-stop');
  await addStops(page, [second]);
  await capture('route-far-stop');
});

scene('itineraries', async ({app, page, capture}) => {
  await app.launch({timeMs: MORNING_MS});
  await openMainTab(page, 'Route');
  await planDay(page);
  await getButton(page, 'Save route').click();
  await capture('route-name');
  await getButton(page, 'Cancel').click();
  await saveRoute(page);
  await capture('route-saved');
  await getButton(page, 'More route actions').click();
  await capture('route-menu');
  await getButton(page, 'Close').click();
  await setAvailableTime(page, '4 h');
  await openSavedTab(page, 'Itineraries');
  await capture('itineraries');
  await page
    .getByText(/^\d+ stops · /)
    .last()
    .click();
  await capture('route-replace');
});

scene('walk', async ({app, page, server, capture}) => {
  await app.launch({timeMs: MORNING_MS, device: {heading: 0}});
  await openMainTab(page, 'Route');
  await planDay(page);
  await page.getByRole('switch', {name: 'Return to start'}).click();
  const titles = await readStopTitles(page);
  await getButton(page, 'Start walk').click();
  await app.setDevice({position: getPlacePosition(server, titles[0])});
  await expect(getButton(page, 'Mark seen')).toBeVisible();
  await capture('walk-arrived');
  await getButton(page, 'Mark seen').click();
  await getButton(page, 'Continue').click();
  await app.skipTime(45 * MINUTE_MS);
  await capture('walk-behind');
  await getButton(page, 'Re-time').click();
  await capture('walk-on-schedule');
  await getButton(page, 'End walk').click();
  await capture('walk-end');
  await getButton(page, 'Keep walking').click();
  await getButton(page, 'Back').click();
  await capture('route-walking');
  await getButton(page, 'Resume walk').click();
  for (const title of titles.slice(1)) {
    await app.setDevice({position: getPlacePosition(server, title)});
    await getButton(page, 'Continue').click();
  }
  await capture('walk-return');
  await getButton(page, 'Finish walk').click();
  await capture('walk-complete');
});

scene('walk without location', async ({app, page, capture}) => {
  await app.launch({timeMs: MORNING_MS});
  await openMainTab(page, 'Route');
  await planDay(page);
  await getButton(page, 'Start walk').click();
  await app.setDevice({isForeground: false, locationPermission: 'blocked'});
  await app.setDevice({isForeground: true});
  await capture('walk-denied');
});

scene('route changed during a walk', async ({app, page, capture}) => {
  await app.launch({timeMs: MORNING_MS});
  await openMainTab(page, 'Route');
  await planDay(page);
  await getButton(page, 'Start walk').click();
  await getButton(page, 'Back').click();
  await moveFirstStopLater(page);
  await capture('route-changed-while-walking');
  await getButton(page, 'Start walk').click();
  await capture('route-replace-walk');
});
