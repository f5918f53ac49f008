import {fireEvent, screen} from '@testing-library/react-native';

import {createDataset} from '../../dev/server/startFakeServer';
import {renderApp} from '../renderApp';

const POSITION = {lat: 48.1, lon: 11.5};
const BRIDGE = {
  ...POSITION,
  title: 'Old Bridge',
  photo: {author: 'Example Author', license: 'CC BY 4.0'},
};

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', {name}));
}

/** Starts the app and opens the sheet of "Old Bridge" over the map. */
export async function openPlaceSheet(): Promise<void> {
  await renderApp({
    dataset: createDataset({places: [BRIDGE]}),
    device: {position: POSITION},
  });
  await pressButton(/Old Bridge/);
  await screen.findByRole('checkbox', {name: 'Favourite'});
}

/** Starts the app and opens the photo viewer over the Place sheet. */
export async function openPhotoViewer(): Promise<void> {
  await openPlaceSheet();
  await pressButton(/full screen/);
  await screen.findByText(/Pinch to zoom/);
}

/** Starts the app and presses a row of Settings. */
export async function openSettingsRow(name: RegExp): Promise<void> {
  await renderApp();
  fireEvent.press(await screen.findByLabelText('Settings'));
  await pressButton(name);
}
