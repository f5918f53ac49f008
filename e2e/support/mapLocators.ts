import type {Locator, Page} from '@playwright/test';

import type {Coordinate} from '../../app/domain/geo/types';
import type {AppDriver} from './AppDriver';

/** Matches the pin of the place `title`, but no cluster. */
export function getPin(page: Page, title: string): Locator {
  return page.getByRole('button', {name: title, exact: true});
}

export function getClusters(page: Page): Locator {
  return page.getByRole('button', {name: / and [\d,]+ more places?$/});
}

export function getPlaceListButton(page: Page): Locator {
  return page.getByRole('button', {name: /places?, show as a list$/});
}

/** Centres the map on the dataset's place `title`, and returns its coordinate. */
export async function showPlace(
  app: AppDriver,
  title: string,
  zoom: number,
): Promise<Coordinate> {
  const {lat, lon} = app.server.dataset.places.find(
    place => place.title === title,
  )!;
  await app.map.setCamera({center: {lat, lon}, zoom});
  return {lat, lon};
}
