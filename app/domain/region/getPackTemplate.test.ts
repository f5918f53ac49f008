import {VIEWPORT} from '../../../test/fixtures/mapPlaces';
import type {BoundingBox} from '../geo/types';
import {getPackTemplate} from './getPackTemplate';
import {createRegion} from './transitions';

const UNDER_CENTER: BoundingBox = [11.4, 48, 11.6, 48.2];
const AT_EDGE: BoundingBox = [11.502, 48, 11.6, 48.2];

function createPackedRegion(bbox: BoundingBox, tileTemplate: string) {
  const fields = {
    id: tileTemplate,
    name: 'Town',
    bbox,
    lang: 'en',
    createdAt: '',
  };
  return {...createRegion(fields), isMapComplete: true, tileTemplate};
}

test('prefers the pack under the centre', () => {
  const regions = [
    createPackedRegion(AT_EDGE, 'edge'),
    createPackedRegion(UNDER_CENTER, 'centre'),
  ];

  expect(getPackTemplate(regions, VIEWPORT, false)).toBe('centre');
});

test.each([
  [false, 'edge'],
  [true, null],
])('with isOnline %s, a pack at the edge yields %s', (isOnline, expected) => {
  const regions = [createPackedRegion(AT_EDGE, 'edge')];

  expect(getPackTemplate(regions, VIEWPORT, isOnline)).toBe(expected);
});

test('ignores an incomplete pack', () => {
  const region = {
    ...createPackedRegion(UNDER_CENTER, 'centre'),
    isMapComplete: false,
  };

  expect(getPackTemplate([region], VIEWPORT, false)).toBeNull();
});
