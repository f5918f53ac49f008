import {screen} from '@testing-library/react-native';

import {getViewportCoordinate} from '../../app/domain/geo/mercator';
import type {BoundingBox, Coordinate} from '../../app/domain/geo/types';
import {createDataset} from '../../dev/server/startFakeServer';
import {VIEWPORT} from '../fixtures/mapPlaces';
import {renderApp, type RenderAppOptions, type RenderedApp} from '../renderApp';

export const TOWN_BBOX: BoundingBox = [11.48, 48.09, 11.52, 48.11];

/** Returns the coordinate at a point of the map's first view. */
export function getCoordinateAt(x: number, y: number): Coordinate {
  return getViewportCoordinate(VIEWPORT, {x, y});
}

const TOWN_PLACES = [
  {title: 'Old Church', ...getCoordinateAt(100, 200), langlinkscount: 90},
  {title: 'City Park', ...getCoordinateAt(290, 700), langlinkscount: 70},
  {title: 'Town Museum', ...getCoordinateAt(290, 200), langlinkscount: 50},
  {title: 'Lion Statue', ...getCoordinateAt(310, 200), langlinkscount: 1},
  {title: 'Clock Tower', ...getCoordinateAt(100, 500), langlinkscount: 30},
  {title: 'Great Fire', ...getCoordinateAt(100, 500), langlinkscount: 1},
];

/** Renders the app in a town of six places: two pins and two clusters of two. */
export function renderTown(
  options: RenderAppOptions = {},
): Promise<RenderedApp> {
  return renderApp({
    dataset: createDataset({places: TOWN_PLACES}),
    ...options,
    device: {position: VIEWPORT.center, ...options.device},
  });
}

export function findButton(
  name: string | RegExp,
): ReturnType<typeof screen.findByRole> {
  return screen.findByRole('button', {name});
}

export function countSearches({server}: RenderedApp): number {
  return server.requests.filter(({url}) => url.includes('geosearch')).length;
}
