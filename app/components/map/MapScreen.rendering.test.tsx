import {screen, waitFor} from '@testing-library/react-native';
import {Profiler} from 'react';

import type {FakeServices} from '../../../dev/fakes/createFakeServices';
import type {RenderAppOptions} from '../../../test/renderApp';
import {
  countSearches,
  findButton,
  getCoordinateAt,
  renderTown,
  TOWN_BBOX,
} from '../../../test/support/mapScreen';
import {queueRegion, waitUntilIdle} from '../../../test/support/rendering';

/** Resolves, once the map is idle, with a set that collects the map and the markers that render. */
async function renderProfiledTown(options: RenderAppOptions) {
  const renderedIds = new Set<string>();
  const recordRender = (id: string) => renderedIds.add(id);
  function addProfilers({services}: FakeServices) {
    const {View, Marker} = services.map;
    // Childless, so that a marker's render does not count as one of the map.
    services.map.View = props => (
      <>
        <Profiler id="map" onRender={recordRender} />
        <View {...props} />
      </>
    );
    services.map.Marker = props => (
      <Profiler id={props.accessibilityLabel} onRender={recordRender}>
        <Marker {...props} />
      </Profiler>
    );
  }
  const app = await renderTown({
    ...options,
    regions: [{name: 'Town', bbox: TOWN_BBOX}],
    prepare(context) {
      addProfilers(context.fake);
      return options.prepare?.(context);
    },
  });
  await findButton('Old Church');
  await screen.findByText(/OpenStreetMap/);
  await waitUntilIdle(renderedIds);
  return {app, renderedIds};
}

test('a position update renders only the location marker', async () => {
  const {app, renderedIds} = await renderProfiledTown({
    device: {isAirplaneMode: true},
  });

  app.device.setState({position: getCoordinateAt(250, 400)});

  await waitFor(() => expect([...renderedIds]).toEqual(['Your location']));
});

test('a pan renders only the marker that comes into view', async () => {
  const {app, renderedIds} = await renderProfiledTown({
    device: {isAirplaneMode: true},
  });
  app.map.setCamera({center: getCoordinateAt(195, 300)});
  await findButton('5 places, show as a list');
  await waitUntilIdle(renderedIds);

  app.map.setCamera({center: getCoordinateAt(195, 380)});

  await findButton('City Park');
  expect(renderedIds).toEqual(new Set(['map', 'City Park']));
});

test('download progress renders neither the map nor a marker', async () => {
  let releaseTiles = () => {};
  const {app, renderedIds} = await renderProfiledTown({
    async prepare(context) {
      releaseTiles = await queueRegion(context);
    },
  });
  // This view is too wide to search, so the next API request is the download's.
  app.map.setCamera({zoom: 8});
  await findButton('Old Church and 5 more places');
  await waitUntilIdle(renderedIds);
  app.server.clearRequests();
  app.server.setMode('unresponsive');

  releaseTiles();

  await waitFor(() => expect(countSearches(app)).toBeGreaterThan(0));
  expect(renderedIds).toEqual(new Set());
});
