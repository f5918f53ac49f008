import type {Locator, Page} from '@playwright/test';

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
