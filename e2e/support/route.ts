import type {Locator, Page} from '@playwright/test';

import type {Coordinate} from '../../app/domain/geo/types';
import type {FakeServer} from '../../dev/server/startFakeServer';
import {expect} from './fixtures';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', {name, exact: true});
}

export function getStopRows(page: Page): Locator {
  return getButton(page, /^Stop \d+, .*, arrive at /);
}

/** Returns the builder's stops in the order of their numbers. */
export async function readStops(
  page: Page,
): Promise<Array<{title: string; time: string}>> {
  const labels = await getStopRows(page).evaluateAll(rows =>
    rows.map(row => row.getAttribute('aria-label')!),
  );
  return labels
    .map(label => /^Stop (\d+), (.*), arrive at (\d\d:\d\d)/.exec(label)!)
    .sort((first, second) => Number(first[1]) - Number(second[1]))
    .map(([, , title, time]) => ({title, time}));
}

export async function readStopTitles(page: Page): Promise<string[]> {
  return (await readStops(page)).map(stop => stop.title);
}

/** Searches in the open picker and chooses the place with `title`. */
async function pickPlace(page: Page, title: string): Promise<void> {
  const picker = page.getByRole('dialog');
  await picker.getByRole('searchbox').fill(title);
  await picker.getByText(title, {exact: true}).click();
  await expect(page.getByRole('searchbox')).toBeHidden();
}

export async function addStops(
  page: Page,
  titles: readonly string[],
): Promise<void> {
  for (const title of titles) {
    await getButton(page, /^(Choose stops|Add a stop)$/).click();
    await pickPlace(page, title);
  }
}

export async function moveFirstStopLater(page: Page): Promise<void> {
  await getStopRows(page).first().click();
  await getButton(page, 'Move later').click();
  await getButton(page, 'Close').click();
}

export async function setAvailableTime(
  page: Page,
  preset: string,
): Promise<void> {
  await getButton(page, /^Available time/).click();
  await page.getByRole('radio', {name: preset}).click();
  await getButton(page, 'Done').click();
}

export async function planDay(page: Page): Promise<void> {
  await getButton(page, 'Plan my day').click();
  await expect(getStopRows(page).first()).toBeVisible();
}

/** Saves the draft for the first time, under its suggested name unless `name` is given. */
export async function saveRoute(page: Page, name?: string): Promise<void> {
  await getButton(page, 'Save route').click();
  if (name !== undefined) {
    await page.getByRole('textbox', {name: 'Name'}).fill(name);
  }
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save route')).toBeHidden();
}

export function getPlacePosition(
  server: FakeServer,
  title: string,
): Coordinate {
  const {lat, lon} = server.dataset.places.find(
    place => place.title === title,
  )!;
  return {lat, lon};
}
