import {
  createPlaceAt,
  createRandomPlaces,
  createStops,
  getPageIds,
  ROUTE_ORIGIN,
} from '../../../test/fixtures/createRoute';
import {createSeededRandom} from '../random';
import {
  countFittingStops,
  getRouteLine,
  optimizeStops,
  scheduleRoute,
} from './schedule';

const plan = {
  start: ROUTE_ORIGIN,
  stops: createStops(1, 2, 3),
  returnsToStart: false,
};
const loop = {...plan, returnsToStart: true};

describe('scheduleRoute', () => {
  test('walks 1.3 times the straight line at 4.5 km/h', () => {
    const {leg} = scheduleRoute(plan).stops[0];

    expect(leg.distanceM).toBeCloseTo(750);
    expect(leg.minutes).toBe(10);
  });

  test('arrives at each stop after the previous stay and one leg', () => {
    expect(scheduleRoute(plan).stops.map(stop => stop.arrivalMinutes)).toEqual([
      10, 40, 70,
    ]);
  });

  test('adds the return leg to the totals', () => {
    const schedule = scheduleRoute(loop);

    expect(schedule.totalMinutes).toBe(120);
    expect(schedule.distanceM).toBeCloseTo(4500);
  });

  test('reports a leg to another city as not walkable', () => {
    const stops = [
      ...createStops(1),
      {place: createPlaceAt(2, 200_000), dwellMin: 20},
    ];

    expect(
      scheduleRoute({...plan, stops}).stops.map(stop => stop.leg.isWalkable),
    ).toEqual([true, false]);
  });

  describe('on seeded random routes', () => {
    const getRandom = createSeededRandom(8);
    const plans = Array.from({length: 200}, (_, index) => ({
      start: ROUTE_ORIGIN,
      returnsToStart: index % 2 === 0,
      stops: createRandomPlaces(2 + (index % 24), index * 30, getRandom).map(
        place => ({
          place,
          dwellMin: 5 * Math.ceil(getRandom() * 12),
        }),
      ),
    }));

    test('arrival times rise', () => {
      for (const {stops} of plans.map(scheduleRoute)) {
        const gaps = stops
          .slice(1)
          .map(
            (stop, index) => stop.arrivalMinutes - stops[index].arrivalMinutes,
          );

        expect(Math.min(...gaps)).toBeGreaterThan(0);
      }
    });

    test('legs and stays add up to the total', () => {
      for (const randomPlan of plans) {
        const {stops, returnLeg, totalMinutes} = scheduleRoute(randomPlan);
        const parts = [
          ...stops.map(stop => stop.leg.minutes),
          ...randomPlan.stops.map(stop => stop.dwellMin),
          returnLeg?.minutes ?? 0,
        ];

        expect(parts.reduce((a, b) => a + b)).toBe(totalMinutes);
      }
    });

    test('the fitting stops form a route within the available time', () => {
      for (const randomPlan of plans) {
        const count = countFittingStops(scheduleRoute(randomPlan), 180);
        const stops = randomPlan.stops.slice(0, count);

        expect(
          scheduleRoute({...randomPlan, stops}).totalMinutes,
        ).toBeLessThanOrEqual(180);
      }
    });
  });
});

describe('countFittingStops', () => {
  test.each([
    [90, 3],
    [89, 2],
    [29, 0],
  ])('in %i minutes counts %i stops', (availableMinutes, expected) => {
    expect(countFittingStops(scheduleRoute(plan), availableMinutes)).toBe(
      expected,
    );
  });

  test('leaves time for the return to the start', () => {
    expect(countFittingStops(scheduleRoute(loop), 90)).toBe(2);
  });
});

describe('optimizeStops', () => {
  test('reorders the stops into a shorter walk', () => {
    expect(
      getPageIds(optimizeStops({...plan, stops: createStops(3, 1, 2)})),
    ).toEqual([1, 2, 3]);
  });

  test('keeps an order that is equally short', () => {
    const stops = createStops(3, 2, 1);

    expect(optimizeStops({...loop, stops})).toBe(stops);
  });
});

test('getRouteLine closes a route that returns to its start', () => {
  expect(getRouteLine(loop)).toEqual([
    ROUTE_ORIGIN,
    ...loop.stops.map(stop => stop.place),
    ROUTE_ORIGIN,
  ]);
});
