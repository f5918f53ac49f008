import {
  createDraft,
  createPlaceAt,
  createStops,
  ROUTE_ORIGIN,
} from '../../../test/fixtures/createRoute';
import {
  createDraftFromItinerary,
  createItinerary,
  findStopIndex,
  getStartDate,
  hasUnsavedChanges,
} from './draft';
import {itinerarySchema} from './itinerarySchema';
import type {RouteDraft} from './types';

const nowMs = new Date(2027, 0, 10, 9, 41, 30).getTime();
const id = '00000000-0000-4000-8000-000000000001';

function saveDraft(overrides: Partial<RouteDraft> = {}) {
  const draft = createDraft({startTime: '10:00', ...overrides});
  return createItinerary(draft, ROUTE_ORIGIN, {id, name: 'Morning', nowMs});
}

test('findStopIndex matches a place in another language', () => {
  const spanishPlace = createPlaceAt(77, 0, {lang: 'es', wikidataId: 'Q2'});

  expect(findStopIndex(createStops(1, 2), spanishPlace)).toBe(1);
});

test('getStartDate uses the current minute without a start time', () => {
  expect(getStartDate(null, nowMs)).toEqual(new Date(2027, 0, 10, 9, 41));
});

describe('createItinerary', () => {
  test('returns a record that passes the schema', () => {
    expect(itinerarySchema.safeParse(saveDraft()).error).toBeUndefined();
  });

  test('dates an arrival past midnight on the next day', () => {
    const {stops} = saveDraft({startTime: '23:30'});

    expect(stops.map(stop => new Date(stop.arriveAt))).toEqual([
      new Date(2027, 0, 10, 23, 40),
      new Date(2027, 0, 11, 0, 10),
    ]);
  });

  test.each([
    [60, false],
    [30, true],
  ])(
    'for a 60-minute route in %i minutes sets overTime to %s',
    (availableMinutes, expected) => {
      expect(saveDraft({availableMinutes}).overTime).toBe(expected);
    },
  );
});

describe('createDraftFromItinerary', () => {
  test('starts at the saved position', () => {
    expect(createDraftFromItinerary(saveDraft()).start).toEqual({
      kind: 'point',
      coordinate: ROUTE_ORIGIN,
    });
  });

  test('keeps the time of day that was saved in another time zone', () => {
    const itinerary = {...saveDraft(), startTime: '2027-01-10T08:15:00+09:00'};

    expect(createDraftFromItinerary(itinerary).startTime).toBe('08:15');
  });
});

describe('hasUnsavedChanges', () => {
  const itinerary = saveDraft();
  const reopened = createDraftFromItinerary(itinerary);

  test('is false for a draft without stops', () => {
    expect(hasUnsavedChanges(createDraft({stops: []}), undefined)).toBe(false);
  });

  test('is true for a draft that was never saved', () => {
    expect(hasUnsavedChanges(createDraft(), undefined)).toBe(true);
  });

  test('is false for a reopened itinerary', () => {
    expect(hasUnsavedChanges(reopened, itinerary)).toBe(false);
  });

  test.each<Partial<RouteDraft>>([
    {stops: createStops(2, 1)},
    {startTime: '11:00'},
    {availableMinutes: 60},
    {returnsToStart: true},
    {start: {kind: 'currentLocation'}},
  ])('is true after edit %#', edit => {
    expect(hasUnsavedChanges({...reopened, ...edit}, itinerary)).toBe(true);
  });
});
