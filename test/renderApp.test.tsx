import {screen} from '@testing-library/react-native';

import {renderApp} from './renderApp';

it('opens on the tabs for an onboarded user', async () => {
  await renderApp();
  expect(await screen.findByLabelText('Regions')).toBeOnTheScreen();
});

it('keeps a seeded region across a restart in airplane mode', async () => {
  const app = await renderApp({
    regions: [{name: 'Haight', bbox: [-122.45, 37.768, -122.445, 37.772]}],
    device: {isAirplaneMode: true},
  });
  await app.restart();
  expect(app.disk.listFilePaths('downloads')).not.toEqual([]);
  expect(app.server.requests).toEqual([]);
});
