import {XMLParser} from 'fast-xml-parser';

import {
  createDraft,
  createPlaceAt,
  createStops,
  ROUTE_ORIGIN,
} from '../../../test/fixtures/createRoute';
import {createItinerary} from './draft';
import {createGpx, getGpxFileName} from './gpx';
import type {RouteDraft} from './types';

const nowMs = Date.UTC(2027, 0, 10, 9);

function exportDraft(overrides: Partial<RouteDraft> = {}) {
  const itinerary = createItinerary(createDraft(overrides), ROUTE_ORIGIN, {
    id: '1',
    name: 'Morning',
    nowMs,
  });
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
  });
  return parser.parse(createGpx(itinerary, 'Start'), true).gpx;
}

function exportTitle(title: string) {
  const stop = {place: createPlaceAt(9, 0, {title}), dwellMin: 20};
  return exportDraft({stops: [stop, ...createStops(1)]}).wpt[0].name;
}

describe('createGpx', () => {
  test('declares GPX 1.1', () => {
    expect(exportDraft()).toMatchObject({
      version: '1.1',
      creator: 'Wayside',
      xmlns: 'http://www.topografix.com/GPX/1/1',
    });
  });

  test('writes a waypoint with the position and the arrival time in UTC', () => {
    expect(exportDraft().wpt[0]).toEqual({
      lat: '0.000000',
      lon: '0.005188',
      time: '2027-01-10T09:10:00.000Z',
      name: 'Place 1',
    });
  });

  test('writes the route from the start through the stops and back', () => {
    const {rtept} = exportDraft({returnsToStart: true}).rte;

    expect(rtept.map((point: {name: string}) => point.name)).toEqual([
      'Start',
      'Place 1',
      'Place 2',
      'Start',
    ]);
  });

  test.each([
    'Victoria & Albert',
    '</name><wpt lat="1"/>',
    "Sant'Ivo ]]> 金閣寺",
  ])('keeps the title %s as text', title => {
    expect(exportTitle(title)).toBe(title);
  });

  test('replaces control characters, which XML cannot hold', () => {
    expect(exportTitle('Old\u0001Bridge')).toBe('Old Bridge');
  });
});

test.each([
  ['Roma è bella', 'Roma è bella.gpx'],
  ['../../etc/passwd', 'etc passwd.gpx'],
  ['Day 1: 100% "Rome"?', 'Day 1 100 Rome.gpx'],
  ['...', 'route.gpx'],
  ['🚶'.repeat(70), `${'🚶'.repeat(60)}.gpx`],
])('getGpxFileName makes a safe name of %s', (name, expected) => {
  expect(getGpxFileName(name)).toBe(expected);
});
