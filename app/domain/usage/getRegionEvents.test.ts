import {createRegion} from '../region/transitions';
import {getRegionEvents} from './getRegionEvents';

const REGION = createRegion({
  id: 'region',
  name: 'Centre',
  bbox: [11.49, 48.09, 11.51, 48.11],
  lang: 'en',
  createdAt: '2027-01-01T00:00:00.000Z',
});

test('reports a new region', () => {
  expect(getRegionEvents([], [REGION])).toEqual([{name: 'region_added'}]);
});

test('reports a deleted region', () => {
  expect(getRegionEvents([REGION], [])).toEqual([{name: 'region_deleted'}]);
});

test.each([
  [{state: 'downloading'}, {state: 'ready'}, ['region_downloaded']],
  [{state: 'downloading'}, {state: 'failed'}, ['region_failed']],
  [{state: 'downloading'}, {state: 'cancelled'}, ['region_cancelled']],
  [
    {translateState: 'running'},
    {translateState: 'done'},
    ['translation_finished'],
  ],
  [{state: 'updating'}, {state: 'ready'}, []],
  [{progress: 0.1}, {progress: 0.2}, []],
])('a change from %j to %j reports %j', (previous, next, expectedNames) => {
  const events = getRegionEvents(
    [{...REGION, ...previous}],
    [{...REGION, ...next}],
  );
  expect(events.map(event => event.name)).toEqual(expectedNames);
});
