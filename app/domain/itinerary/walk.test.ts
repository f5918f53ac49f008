import {
  createStops,
  getOffsetCoordinate,
  ROUTE_ORIGIN,
  TEN_MINUTES_M,
} from '../../../test/fixtures/createRoute';
import type {Walk} from './types';
import {
  createWalk,
  getDestination,
  getWalkedDistanceM,
  getWalkProgress,
  leaveNextStop,
  retimeWalk,
} from './walk';

const MINUTE_MS = 60_000;
const plan = {
  start: ROUTE_ORIGIN,
  stops: createStops(1, 2),
  returnsToStart: false,
};
const walk = createWalk(plan, ROUTE_ORIGIN, 0);
const firstPlace = plan.stops[0].place;

function getArrivalMinutes({stops}: Walk) {
  return stops.map(stop => stop.arriveAtMs / MINUTE_MS);
}

function visitAllStops(initialWalk: Walk) {
  return leaveNextStop(leaveNextStop(initialWalk, 'visited'), 'visited');
}

describe('createWalk', () => {
  test('times the stops from the position', () => {
    expect(getArrivalMinutes(createWalk(plan, firstPlace, 0))).toEqual([0, 30]);
  });

  test.each([
    ['unknown', null],
    ['in another city', getOffsetCoordinate(900_000)],
  ])('times the stops from the start if the position is %s', (_, position) => {
    expect(getArrivalMinutes(createWalk(plan, position, 0))).toEqual([10, 40]);
  });

  test('ends after the return to the start', () => {
    expect(createWalk({...plan, returnsToStart: true}, null, 0).endAtMs).toBe(
      80 * MINUTE_MS,
    );
  });
});

describe('getWalkProgress', () => {
  test.each([
    [49, true],
    [51, false],
  ])('at %i m from the stop sets hasArrived to %s', (distanceM, expected) => {
    const position = getOffsetCoordinate(TEN_MINUTES_M - distanceM);

    expect(getWalkProgress(walk, position, 0)?.hasArrived).toBe(expected);
  });

  test.each([
    ['on schedule within the tolerance', ROUTE_ORIGIN, 2, 0],
    ['behind after a late departure', ROUTE_ORIGIN, 12, 12],
    ['ahead after an early arrival', firstPlace, 4, -6],
    ['on schedule during the stay', firstPlace, 29, 0],
    ['behind after the planned departure', firstPlace, 38, 8],
  ])('is %s', (_, position, minutes, expected) => {
    expect(
      getWalkProgress(walk, position, minutes * MINUTE_MS)?.delayMinutes,
    ).toBe(expected);
  });

  test('is null after the last stop', () => {
    expect(getWalkProgress(visitAllStops(walk), ROUTE_ORIGIN, 0)).toBeNull();
  });
});

test('leaveNextStop keeps the planned times', () => {
  expect(getArrivalMinutes(leaveNextStop(walk, 'visited'))).toEqual([10, 40]);
});

test('retimeWalk leaves out the stay at a skipped stop', () => {
  const retimed = retimeWalk(
    leaveNextStop(walk, 'skipped'),
    ROUTE_ORIGIN,
    5 * MINUTE_MS,
  );

  expect(getArrivalMinutes(retimed)[1]).toBe(25);
});

test('retimeWalk departs from the last visited stop without a position', () => {
  const retimed = retimeWalk(
    leaveNextStop(walk, 'visited'),
    null,
    50 * MINUTE_MS,
  );

  expect(getArrivalMinutes(retimed)).toEqual([10, 60]);
});

test('getDestination is the start after the last stop of a loop', () => {
  expect(
    getDestination(visitAllStops({...walk, returnsToStart: true})),
  ).toEqual(ROUTE_ORIGIN);
});

test('getWalkedDistanceM leaves out a skipped stop', () => {
  expect(
    getWalkedDistanceM(
      leaveNextStop(leaveNextStop(walk, 'visited'), 'skipped'),
    ),
  ).toBeCloseTo(750);
});
