import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {createCrowdedDataset} from '../../../test/fixtures/createCrowdedDataset';
import {
  chooseTownAction,
  openRegionsTab,
  TOWN_REGION,
} from '../../../test/support/regionsScreen';
import {pressControl} from '../../../test/userData/pressControl';

const regions = [TOWN_REGION];

test('without regions it says "No regions yet"', async () => {
  await openRegionsTab();
  expect(await screen.findByText('No regions yet')).toBeOnTheScreen();
});

test('shows the used and the free storage', async () => {
  await openRegionsTab({prepare: ({fake}) => fake.disk.setFreeBytes(41e9)});
  expect(await screen.findByText('0 MB used')).toBeOnTheScreen();
  expect(screen.getByText('41 GB free')).toBeOnTheScreen();
});

test('a card shows the place count, size, language and date', async () => {
  await openRegionsTab({regions, timeMs: Date.parse('2027-03-04T12:00:00Z')});
  expect(
    await screen.findByText(/^3 places · [\d.]+ MB · English · 4 Mar 2027$/),
  ).toBeOnTheScreen();
});

test('a card shows a mosaic of the photos', async () => {
  await openRegionsTab({regions});
  expect(await screen.findByTestId('region-mosaic')).toBeOnTheScreen();
});

test('a tap on a card shows the region on the map', async () => {
  const app = await openRegionsTab({
    regions,
    device: {position: {lat: 0, lon: 0}},
  });
  await pressControl('button', 'Show Town on the map');
  await waitFor(() =>
    expect(app.map.getViewport().center.lat).toBeCloseTo(45, 1),
  );
});

test('Rename changes the name on the card', async () => {
  await openRegionsTab({regions});
  await chooseTownAction('Rename');
  fireEvent.changeText(
    await screen.findByLabelText('Region name'),
    '../Trip 🧳',
  );
  await pressControl('button', 'Save');
  expect(
    await screen.findByRole('button', {name: 'Actions for ../Trip 🧳'}),
  ).toBeOnTheScreen();
});

test('a rename that cannot be saved is reported', async () => {
  const app = await openRegionsTab({regions});
  await chooseTownAction('Rename');
  fireEvent.changeText(await screen.findByLabelText('Region name'), 'Trip');
  app.disk.injectFault = ({name}) =>
    name === 'files.writeText' ? 'fail' : undefined;
  await pressControl('button', 'Save');
  expect(await screen.findByText(/That didn't work/)).toBeOnTheScreen();
});

test('Delete asks first and says that favourites stay', async () => {
  await openRegionsTab({regions});
  await chooseTownAction('Delete');
  expect(await screen.findByText(/favourites.* stay/)).toBeOnTheScreen();
});

test('a confirmed Delete frees the storage', async () => {
  await openRegionsTab({regions});
  await chooseTownAction('Delete');
  await screen.findByText('Delete Town?');
  await pressControl('button', 'Delete');
  expect(await screen.findByText('0 MB used')).toBeOnTheScreen();
});

test('Update offers a newly chosen language', async () => {
  await openRegionsTab({
    regions: [{...TOWN_REGION, lang: 'en'}],
    settings: {lang: 'es'},
  });
  await chooseTownAction(/Update to Spanish/);
  expect(await screen.findByText(/^3 places · .* · Español/)).toBeOnTheScreen();
});

test('a failed update leaves the region ready offline', async () => {
  const app = await openRegionsTab({regions});
  app.server.setInterceptor(({kind}) =>
    kind === 'api' ? {type: 'status', status: 404} : undefined,
  );
  await chooseTownAction(/^Update/);
  await screen.findByText("Update failed · Wikipedia isn't answering");
  expect(screen.getByText('Ready offline')).toBeOnTheScreen();
});

test('a region whose files are gone asks to be downloaded again', async () => {
  await openRegionsTab({
    regions,
    prepare: ({fake}) => fake.disk.dropDownloads(),
  });
  expect(await screen.findByText('Needs downloading again')).toBeOnTheScreen();
});

test('Download restores a region whose files are gone', async () => {
  await openRegionsTab({
    regions,
    prepare: ({fake}) => fake.disk.dropDownloads(),
  });
  await pressControl('button', 'Download Town again');
  expect(await screen.findByText('Ready offline')).toBeOnTheScreen();
});

test('a region that lost one photo is reported as partly damaged instead of ready', async () => {
  await openRegionsTab({
    regions,
    prepare: ({fake: {disk}}) =>
      disk.removeTree(disk.listFilePaths('downloads/photos')[0]),
  });
  expect(
    await screen.findByText('Partly damaged · 3 places kept'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Ready offline')).toBeNull();
});

test('a region with more articles at one spot than Wikipedia lists says so', async () => {
  await openRegionsTab({
    dataset: createCrowdedDataset({lat: 45.01, lon: 9.01}),
    regions,
    device: {position: {lat: 0, lon: 0}},
  });
  expect(await screen.findByText(/^Incomplete: one spot/)).toBeOnTheScreen();
});

test('a damaged region record is reported until it is dismissed', async () => {
  await openRegionsTab({
    prepare: ({fake}) => fake.disk.writeText('user/regions/damaged.json', '{'),
  });
  await screen.findByText(/A region was damaged/);
  await pressControl('button', 'Dismiss');
  await waitFor(() =>
    expect(screen.queryByText(/A region was damaged/)).toBeNull(),
  );
});
