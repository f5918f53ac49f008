import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {createPlace} from '../../../test/fixtures/createPlace';
import {pressButton, renderRoute} from '../../../test/route/renderRoute';
import {
  startUsageRecorder,
  type UsageRecorder,
} from '../../../test/usage/startUsageRecorder';
import {openMainTab, pressControl} from '../../../test/userData/pressControl';
import {usageEventSchema} from '../../domain/usage/usageEvent';

const USAGE_SWITCH = /Share anonymous usage data/;
const WALK_TIMEOUT_MS = 180_000;
const EXPECTED_SCREENS = [
  'Map',
  'Route',
  'Walk',
  'Radar',
  'Search',
  'Regions',
  'RegionPicker',
  'Saved',
  'Settings',
  'Backup',
  'About',
];
const EXPECTED_EVENTS = [
  ...EXPECTED_SCREENS.map(name => ({name: 'screen_viewed', screen: name})),
  ...[
    'app_opened',
    'itinerary_saved',
    'walk_started',
    'map_filter_changed',
    'place_opened',
    'favourite_added',
    'visit_added',
    'region_added',
    'region_downloaded',
    'region_deleted',
  ].map(name => ({name})),
  {name: 'setting_changed', setting: 'units'},
];

let recorder: UsageRecorder;

afterEach(() => recorder.close());

async function launchApp(analyticsEnabled: boolean, options = {}) {
  recorder = await startUsageRecorder();
  return renderRoute({
    settings: {analyticsEnabled},
    config: {analyticsUrl: recorder.url},
    ...options,
  });
}

async function walkThroughApp() {
  await pressButton('Save route');
  await pressButton('Save');
  await pressButton('Start walk');
  await pressButton('Back');

  await openMainTab('Map');
  await pressControl('radio', 'Unseen');
  await pressButton('Radar');
  await pressButton('Back');
  await pressButton('Search places');
  fireEvent.changeText(await screen.findByRole('searchbox'), 'Old Cas');
  await pressButton(/Old Castle/);
  await pressControl('checkbox', 'Favourite');
  await pressControl('checkbox', 'Seen');
  await pressButton('Close');

  await openMainTab('Regions');
  await pressButton('Download region');
  await pressButton('Download');
  await screen.findByText('Ready offline');
  await pressButton(/^Actions for/);
  await pressButton('Delete');
  await screen.findByText(/^Delete .*\?$/);
  await pressButton('Delete');
  await screen.findByText('No regions yet');

  await openMainTab('Saved');
  await screen.findByRole('tab', {name: 'Favourites'});
  await openMainTab('Settings');
  await pressButton(/Units/);
  await pressControl('radio', 'Miles');
  await pressButton('Back up or restore');
  await pressButton('Back');
  await pressButton('About and licences');
  await screen.findByText('What leaves your phone');
}

function waitForEvents(expectedEvents) {
  return waitFor(() =>
    expect(recorder.getEvents()).toEqual(
      expect.arrayContaining(expectedEvents),
    ),
  );
}

test(
  'with the toggle on, a walk through the app posts only listed events and no user data',
  async () => {
    await launchApp(true);

    await walkThroughApp();

    await waitForEvents(EXPECTED_EVENTS);
    for (const {url, headers, body} of recorder.posts) {
      const {event} = JSON.parse(body);
      expect(JSON.parse(body)).toEqual({
        appVersion: '1.0.0',
        event: usageEventSchema.parse(event),
      });
      expect(url).toBe('/events');
      expect(headers).not.toHaveProperty('cookie');
      expect(headers['accept-language']).toBe('*');
      expect(headers['user-agent']).toMatch(/^Wayside\/1\.0\.0 \(\S+\)$/);
    }
  },
  WALK_TIMEOUT_MS,
);

test(
  'with the toggle off, a walk through the app posts nothing',
  async () => {
    await launchApp(false);

    await walkThroughApp();

    expect(recorder.posts).toEqual([]);
  },
  WALK_TIMEOUT_MS,
);

test('events from before the toggle was turned on are never posted', async () => {
  await launchApp(false);
  await openMainTab('Settings');

  await pressControl('switch', USAGE_SWITCH);
  await openMainTab('Saved');

  await waitForEvents([{name: 'screen_viewed', screen: 'Saved'}]);
  expect(recorder.posts).toHaveLength(1);
});

test('loading stored data at launch is not reported', async () => {
  await launchApp(true, {favourites: [createPlace()]});

  await waitForEvents([{name: 'screen_viewed', screen: 'Route'}]);

  expect(
    recorder.getEvents().filter(({name}) => name !== 'screen_viewed'),
  ).toEqual([{name: 'app_opened'}]);
});
