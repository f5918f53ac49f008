import {screen, waitFor} from '@testing-library/react-native';

import {createDataset} from '../../../dev/server/startFakeServer';
import {renderApp, type RenderAppOptions} from '../../../test/renderApp';
import {queueRegion, waitUntilIdle} from '../../../test/support/rendering';
import {openMainTab, pressControl} from '../../../test/userData/pressControl';
import {METRES_PER_DEGREE} from '../../domain/geo/sphere';

const PLACE_COUNT = 120;

/** Collects `list` when a list renders, and `row` when a row does. */
const mockRenderedIds = new Set<string>();

// The Profiler is childless, so that it ignores the renders inside `Component`.
function mockAddProfiler(id, Component) {
  const {Profiler} = jest.requireActual('react');
  return props => (
    <>
      <Profiler id={id} onRender={() => mockRenderedIds.add(id)} />
      <Component {...props} />
    </>
  );
}

jest.mock('../saved/SavedList', () => {
  const actual = jest.requireActual('../saved/SavedList');
  return {...actual, SavedList: mockAddProfiler('list', actual.SavedList)};
});
jest.mock('../radar/RadarHeader', () => {
  const {RadarHeader} = jest.requireActual('../radar/RadarHeader');
  return {RadarHeader: mockAddProfiler('list', RadarHeader)};
});
jest.mock('./PlaceMarkIcons', () => {
  const {PlaceMarkIcons} = jest.requireActual('./PlaceMarkIcons');
  return {PlaceMarkIcons: mockAddProfiler('row', PlaceMarkIcons)};
});

function getPointNorth(distanceM) {
  return {lat: distanceM / METRES_PER_DEGREE, lon: 10};
}

function renderStreet(options: RenderAppOptions = {}) {
  return renderApp({
    dataset: createDataset({
      places: Array.from({length: PLACE_COUNT}, (_, index) => ({
        title: `House ${index}`,
        ...getPointNorth(200 + 5 * index),
      })),
    }),
    regions: [{name: 'Town', bbox: [9.99, 0, 10.01, 0.01]}],
    device: {position: getPointNorth(0), heading: 0},
    ...options,
  });
}

async function openRadar() {
  const app = await renderStreet();
  await pressControl('button', 'Radar');
  await screen.findByText(`${PLACE_COUNT} places`);
  await waitUntilIdle(mockRenderedIds);
  return app;
}

async function openUnseenList(options?: RenderAppOptions) {
  const app = await renderStreet(options);
  await openMainTab('Saved');
  await pressControl('tab', 'Unseen nearby');
  await screen.findByText('200 m');
  await waitUntilIdle(mockRenderedIds);
  return app;
}

test('Radar mounts only the rows near the screen', async () => {
  await openRadar();

  expect(screen.getAllByText(/^House/).length).toBeLessThan(PLACE_COUNT / 2);
});

test("a compass reading renders neither Radar's list nor a row", async () => {
  const app = await openRadar();

  app.device.setState({heading: 90});

  await waitFor(() =>
    expect(
      screen.getAllByTestId('bearing-arrow', {includeHiddenElements: true})[0],
    ).toHaveAnimatedStyle({
      transform: [{rotate: '-90deg'}],
    }),
  );
  expect(mockRenderedIds).toEqual(new Set());
});

test('a position update changes the distances without rendering the list or a row', async () => {
  const app = await openUnseenList();

  app.device.setState({position: getPointNorth(20)});

  await screen.findByText('180 m');
  expect(mockRenderedIds).toEqual(new Set());
});

test('download progress renders neither the Unseen list nor a row', async () => {
  let releaseTiles = () => {};
  const app = await openUnseenList({
    async prepare(context) {
      releaseTiles = await queueRegion(context);
    },
  });
  app.server.clearRequests();
  app.server.setMode('unresponsive');

  releaseTiles();

  await waitFor(() =>
    expect(app.server.requests.some(({kind}) => kind === 'api')).toBe(true),
  );
  expect(mockRenderedIds).toEqual(new Set());
});
