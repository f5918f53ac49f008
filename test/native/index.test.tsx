import {CONTACT, launchPhoneApp, loadLastMap} from './launchPhoneApp';

import fs from 'node:fs';
import {fileURLToPath} from 'node:url';

import {screen, waitFor} from '@testing-library/react-native';

import {createDataset, startFakeServer} from '../../dev/server/startFakeServer';
import {startFakes} from '../support/startFakes';
import {openMainTab, pressControl} from '../userData/pressControl';
import {
  findNativeMap,
  findNativeViews,
  finishStyleLoad,
  pressNativeView,
} from './mapEvents';
import {DIRECTORIES} from './modules/blobUtil';
import {NO_CONNECTION, setConnection} from './modules/device';
import {connectPackEngine, offlineModule} from './modules/offline';
import {emitPosition, locationModule} from './modules/sensors';

const BRIDGE = {
  title: 'Stone Bridge',
  lat: 45,
  lon: 9,
  extract: 'The Stone Bridge has three arches.',
  photo: true,
};

let server;

beforeAll(async () => {
  server = await startFakeServer({dataset: createDataset({places: [BRIDGE]})});
});

afterAll(async () => {
  await server.close();
  // The location adapter stops on a timer after the app has unmounted.
  locationModule.stop.mockClear();
  await waitFor(() => expect(locationModule.stop).toHaveBeenCalled());
});

async function completeOnboarding() {
  await pressControl('button', 'Continue');
  await pressControl('button', 'Allow location');
  await screen.findByRole('button', {name: 'Turn on notifications'});
  await pressControl('button', 'Not now');
  await waitFor(() => expect(locationModule.start).toHaveBeenCalled());
  emitPosition(BRIDGE);
  await loadLastMap();
}

async function downloadVisibleArea() {
  await openMainTab('Regions');
  await pressControl('button', 'Download region');
  await loadLastMap(2);
  await screen.findByText('≈ 1');
  await pressControl('button', 'Download');
  await screen.findByText('Ready offline');
}

/** The OS may also clear the cache between two launches. */
async function restartInAirplaneMode() {
  screen.unmount();
  setConnection(NO_CONNECTION);
  fs.rmSync(`${DIRECTORIES.CacheDir}/wayside`, {recursive: true, force: true});
  server.clearRequests();
  await launchPhoneApp(server);
  return loadLastMap();
}

/** Resolves to the pin's native annotation and the path of its photo. */
function findPhotoPin(map) {
  return waitFor(() => {
    // The style changes once the map's source is read from storage.
    finishStyleLoad(map);
    const [pin] = findNativeViews(map, 'MLRNPointAnnotation').filter(
      annotation => findNativeViews(annotation, /^Image$/).length > 0,
    );
    const [image] = findNativeViews(pin, /^Image$/);
    return {pin, photoPath: fileURLToPath(image.props.source.uri)};
  });
}

it('goes from onboarding through a download to a place in airplane mode, on the native adapters', async () => {
  connectPackEngine(startFakes({server}).services.tilePacks);
  await launchPhoneApp(server);
  await completeOnboarding();
  await downloadVisibleArea();

  expect(offlineModule.createPack).toHaveBeenCalledWith(
    expect.objectContaining({mapStyle: server.mapStyleUrl, minZoom: 0}),
  );
  const wikimediaUserAgents = server.requests
    .filter(({kind}) => kind === 'api' || kind === 'thumbnail')
    .map(({kind, userAgent}) => `${kind} ${userAgent}`);
  expect(new Set(wikimediaUserAgents)).toEqual(
    new Set([
      `api Wayside/1.0.0 (${CONTACT})`,
      `thumbnail Wayside/1.0.0 (${CONTACT})`,
    ]),
  );

  const map = await restartInAirplaneMode();
  const {pin, photoPath} = await findPhotoPin(map);
  pressNativeView(pin);

  expect(await screen.findByText(BRIDGE.extract)).toBeOnTheScreen();
  expect(photoPath).toContain('/no-backup/downloads/');
  expect(fs.statSync(photoPath).size).toBeGreaterThan(0);
  expect(findNativeMap(map).props.mapStyle).toContain(`${server.url}/map/`);
  expect(server.requests).toEqual([]);
});
