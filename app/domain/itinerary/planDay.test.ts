import {
  createPlaceAt,
  createRandomPlaces,
  createStops,
  getPageIds,
  ROUTE_ORIGIN,
} from '../../../test/fixtures/createRoute';
import {compareNotability} from '../ranking/compareNotability';
import {createSeededRandom} from '../random';
import {planDay, type DayRequest} from './planDay';
import {scheduleRoute} from './schedule';

function createRequest(overrides: Partial<DayRequest>): DayRequest {
  return {
    start: ROUTE_ORIGIN,
    stops: [],
    returnsToStart: false,
    availableMinutes: 180,
    favourites: [],
    seenIdentities: new Set(),
    ...overrides,
    places: [...(overrides.places ?? [])].sort(compareNotability),
  };
}

function planPageIds(overrides: Partial<DayRequest>) {
  return getPageIds(planDay(createRequest(overrides)));
}

const cathedral = createPlaceAt(101, 500, {notability: 1200});
const chapel = createPlaceAt(102, 540, {notability: 900});
const fountain = createPlaceAt(103, -200, {notability: 500});

test('prefers a notable place to a nearer minor one', () => {
  expect(
    planPageIds({places: [cathedral, fountain], availableMinutes: 30}),
  ).toEqual([101]);
});

test('prefers a favourite to a more notable place', () => {
  expect(
    planPageIds({
      places: [cathedral],
      favourites: [fountain],
      availableMinutes: 30,
    }),
  ).toEqual([103]);
});

test('takes one stop for a church and its chapel', () => {
  expect(planPageIds({places: [cathedral, chapel]})).toEqual([101]);
});

test('leaves out a seen sight with all its articles', () => {
  expect(
    planPageIds({
      places: [cathedral, chapel, fountain],
      seenIdentities: new Set(['Q101']),
    }),
  ).toEqual([103]);
});

test('leaves out a seen favourite', () => {
  expect(
    planPageIds({favourites: [fountain], seenIdentities: new Set(['Q103'])}),
  ).toEqual([]);
});

test('leaves out a favourite in another city', () => {
  expect(planPageIds({favourites: [createPlaceAt(1, 200_000)]})).toEqual([]);
});

test.each(['area', 'event', 'organisation', 'transport'] as const)(
  'leaves out the category %s',
  category => {
    expect(planPageIds({places: [{...cathedral, category}]})).toEqual([]);
  },
);

test('does not add a stop again in another language', () => {
  const stops = [
    {
      place: createPlaceAt(7, 900, {lang: 'es', wikidataId: 'Q101'}),
      dwellMin: 20,
    },
  ];

  expect(
    planPageIds({stops, places: [cathedral], favourites: [cathedral]}),
  ).toEqual([7]);
});

test('adds nothing to a route that is already over time', () => {
  expect(
    planPageIds({
      stops: createStops(1, 2, 3),
      places: [fountain],
      availableMinutes: 60,
    }),
  ).toEqual([1, 2, 3]);
});

test('begins a loop with its nearer end', () => {
  expect(
    planPageIds({places: [cathedral, fountain], returnsToStart: true}),
  ).toEqual([103, 101]);
});

test('stops adding at 25 stops', () => {
  const places = createRandomPlaces(400, 2000, createSeededRandom(1));

  expect(planPageIds({places, availableMinutes: 960})).toHaveLength(25);
});

describe('on seeded random cities', () => {
  const getRandom = createSeededRandom(3);
  const days = Array.from({length: 60}, (_, index) => {
    const places = createRandomPlaces(300, 1500 + index * 40, getRandom);
    const keptCount = index % 4;
    const request = createRequest({
      places,
      stops: places.slice(0, keptCount).map(place => ({place, dwellMin: 35})),
      favourites: places.slice(2, 2 + (index % 7)),
      availableMinutes: 30 * (1 + keptCount * 3 + (index % 11)),
      returnsToStart: index % 3 === 0,
    });
    return {request, stops: planDay(request)};
  });

  test('a day fits its hours', () => {
    for (const {request, stops} of days) {
      expect(
        scheduleRoute({...request, stops}).totalMinutes,
      ).toBeLessThanOrEqual(request.availableMinutes);
    }
  });

  test('a day leaves less than an hour unused', () => {
    for (const {request, stops} of days) {
      expect(scheduleRoute({...request, stops}).totalMinutes).toBeGreaterThan(
        request.availableMinutes - 60,
      );
    }
  });

  test('a day has no place twice', () => {
    for (const {stops} of days) {
      expect(new Set(getPageIds(stops)).size).toBe(stops.length);
    }
  });

  test('stops that were already added keep their order and dwell time', () => {
    for (const {request, stops} of days) {
      expect(stops.filter(stop => stop.dwellMin === 35)).toEqual(request.stops);
    }
  });
});
