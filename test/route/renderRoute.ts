import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {createItinerary} from '../../app/domain/itinerary/draft';
import {getRouteDocumentPlaces} from '../../app/domain/itinerary/heldPlaces';
import {routeDocumentSchema} from '../../app/domain/itinerary/itinerarySchema';
import type {Itinerary, RouteDraft} from '../../app/domain/itinerary/types';
import type {PlaceEntry} from '../../app/domain/place/types';
import {createRuntime} from '../../app/services/createRuntime';
import {createDataset} from '../../dev/server/startFakeServer';
import {
  createDraft,
  getOffsetCoordinate,
  ROUTE_ORIGIN,
} from '../fixtures/createRoute';
import {renderApp, type RenderAppOptions, type RenderedApp} from '../renderApp';

const MORNING_MS = new Date(2027, 0, 10, 10).getTime();

/** The articles that the fake server holds. */
const ARTICLES = [
  {
    pageId: 101,
    wikidataId: 'Q101',
    title: 'Old Castle',
    ...getOffsetCoordinate(0, 600),
    langlinkscount: 80,
  },
  {
    pageId: 102,
    wikidataId: 'Q102',
    title: 'Stone Bridge',
    ...getOffsetCoordinate(0, 300),
    langlinkscount: 40,
  },
];

interface RouteOptions extends RenderAppOptions {
  draft?: Partial<RouteDraft>;
  itineraries?: Itinerary[];
  favourites?: PlaceEntry[];
}

export function createSavedItinerary(
  draft: Partial<RouteDraft> = {},
): Itinerary {
  return createItinerary(createDraft(draft), ROUTE_ORIGIN, {
    id: '00000000-0000-4000-8000-000000000001',
    name: 'Sunday',
    nowMs: MORNING_MS,
  });
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', {name}));
}

export async function openTab(name: string): Promise<void> {
  fireEvent.press(await screen.findByLabelText(name));
}

/** Returns each row of the builder as "HH:mm title". */
export function getStopRows(): string[] {
  return screen
    .queryAllByLabelText(/^Stop \d+, .*, arrive at /)
    .map(row =>
      /^Stop \d+, (.*), arrive at ([\d:]+)/.exec(row.props.accessibilityLabel)!,
    )
    .map(([, title, time]) => `${time} ${title}`);
}

/** Opens the Route tab at 10:00 at ROUTE_ORIGIN, on a stored draft of two stops unless `draft` says otherwise. */
export async function renderRoute({
  draft,
  itineraries = [],
  favourites = [],
  device,
  ...options
}: RouteOptions = {}): Promise<RenderedApp> {
  const app = await renderApp({
    dataset: createDataset({places: ARTICLES}),
    timeMs: MORNING_MS,
    device: {position: ROUTE_ORIGIN, ...device},
    async prepare({fake}) {
      const {userData} = createRuntime(fake.services);
      const markedAt = new Date(MORNING_MS).toISOString();
      await userData.start(async () => null);
      await userData
        .openDocument({
          name: 'route',
          schema: routeDocumentSchema,
          getPlaces: getRouteDocumentPlaces,
        })
        .save({draft: createDraft({startTime: '10:00', ...draft}), walk: null});
      await userData.merge({
        itineraries,
        favourites: favourites.map(place => ({place, markedAt})),
        visits: [],
      });
      await userData.stop();
    },
    ...options,
  });
  await openTab('Route');
  await screen.findByLabelText('Map of the route');
  return app;
}

export function waitForRows(expectedRows: string[]): Promise<void> {
  return waitFor(() => expect(getStopRows()).toEqual(expectedRows));
}
