import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {VIEWPORT} from '../../../test/fixtures/mapPlaces';
import {findButton, renderTown} from '../../../test/support/mapScreen';

const OTHER_CAMERA = {center: {lat: 35, lon: 139}, zoom: 9};

test('centres on the first fix', async () => {
  const app = await renderTown({device: {position: null}});
  await screen.findByText('Zoom in to find places');

  app.device.setState({position: VIEWPORT.center});

  await waitFor(() => expect(app.map.getViewport()).toEqual(VIEWPORT));
});

test('ignores the first fix after the user has moved the map', async () => {
  const app = await renderTown({device: {position: null}});
  await screen.findByText('Zoom in to find places');
  app.map.setCamera(OTHER_CAMERA);

  app.device.setState({position: VIEWPORT.center});

  await screen.findByLabelText('Your location');
  expect(app.map.getViewport()).toMatchObject(OTHER_CAMERA);
});

test('the locate button returns to the user', async () => {
  const app = await renderTown();
  await findButton('Old Church');
  app.map.setCamera(OTHER_CAMERA);

  fireEvent.press(await findButton('Show my location'));

  await waitFor(() => expect(app.map.getViewport()).toEqual(VIEWPORT));
});

test('the locate button asks for the permission, then centres', async () => {
  const app = await renderTown({device: {locationPermission: 'requestable'}});

  fireEvent.press(await findButton('Show my location'));

  await waitFor(() => expect(app.map.getViewport()).toEqual(VIEWPORT));
});

test('the locate button leads to the system settings if location is blocked', async () => {
  const app = await renderTown({device: {locationPermission: 'blocked'}});
  fireEvent.press(await findButton('Show my location'));

  fireEvent.press(await findButton('Open Settings'));

  await waitFor(() => expect(app.records.openedSettings).toEqual(['app']));
});

test('opens on the world if location is denied on the first launch', async () => {
  const app = await renderTown({device: {locationPermission: 'blocked'}});

  await screen.findByText('Zoom in to find places');

  expect(app.map.getViewport().zoom).toBeLessThan(2);
});

test('opens on the last viewed area if location is denied', async () => {
  const app = await renderTown({device: {locationPermission: 'blocked'}});
  await screen.findByText('Zoom in to find places');
  app.map.setCamera({center: VIEWPORT.center, zoom: VIEWPORT.zoom});
  await findButton('Old Church');

  await app.restart();

  await waitFor(() => expect(app.map.getViewport()).toEqual(VIEWPORT));
});
