import {screen, waitFor} from '@testing-library/react-native';

import {
  openRegionsTab,
  queueDownloads,
} from '../../../test/support/regionsScreen';
import {openMainTab, pressControl} from '../../../test/userData/pressControl';

/** Starts the downloads with `fault` on every request of one kind. */
function startDownloads(faultyKind, fault, names = ['Town']) {
  return openRegionsTab({
    async prepare(context) {
      context.server.setInterceptor(({kind}) =>
        kind === faultyKind ? fault : undefined,
      );
      await queueDownloads(...names)(context);
    },
  });
}

const NO_RESPONSE = {type: 'noResponse'};
const NOT_FOUND = {type: 'status', status: 404};

test('while photos load, the card says that the region already works', async () => {
  await startDownloads('thumbnail', NO_RESPONSE);
  await screen.findByText('Saving photos · 0 of 2');
  expect(
    screen.getByText('Map and summaries already work offline'),
  ).toBeOnTheScreen();
});

test('finishing without the remaining photos counts them as missing', async () => {
  await startDownloads('thumbnail', NO_RESPONSE);
  await pressControl('button', 'Skip the remaining photos');
  expect(await screen.findByText('2 photos missing')).toBeOnTheScreen();
});

test('a download without progress says that it takes longer than usual', async () => {
  const app = await startDownloads('api', NO_RESPONSE);
  await screen.findByText('Finding places');
  await waitFor(() => {
    app.clock.skipTime(5000);
    expect(screen.getByText(/taking longer than usual/)).toBeOnTheScreen();
  });
});

test('a second region is queued', async () => {
  await startDownloads('api', NO_RESPONSE, ['Town', 'Suburb']);
  await screen.findByText('Finding places');
  expect(screen.getByText('Queued')).toBeOnTheScreen();
});

test('Cancel ends a download that is not usable yet', async () => {
  await startDownloads('api', NO_RESPONSE);
  await pressControl('button', 'Cancel Town');
  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

test('Cancel asks before it deletes a region that already works', async () => {
  await startDownloads('thumbnail', NO_RESPONSE);
  await screen.findByText(/already work offline/);
  await pressControl('button', 'Cancel Town');
  expect(await screen.findByText('Cancel Town?')).toBeOnTheScreen();
});

test('the question before a cancellation offers to keep the region without its photos', async () => {
  await startDownloads('thumbnail', NO_RESPONSE);
  await screen.findByText('Saving photos · 0 of 2');
  await pressControl('button', 'Cancel Town');
  await screen.findByText('Cancel Town?');
  await pressControl('button', 'Skip the remaining photos');
  expect(await screen.findByText('Ready offline')).toBeOnTheScreen();
});

test('Retry finishes a failed download', async () => {
  const app = await startDownloads('api', NOT_FOUND);
  await screen.findByText(/^Wikipedia isn't answering/);
  app.server.setInterceptor(() => undefined);
  await pressControl('button', 'Retry Town');
  expect(await screen.findByText('Ready offline')).toBeOnTheScreen();
});

test('a refusal by the map provider suggests a smaller area', async () => {
  const app = await startDownloads('tile', {type: 'status', status: 403});
  await waitFor(() => {
    app.clock.skipTime(10_000);
    expect(screen.getByText(/Try a smaller area/)).toBeOnTheScreen();
  });
});

test('offline, a download waits for a connection', async () => {
  await openRegionsTab({
    prepare: queueDownloads('Town'),
    device: {isAirplaneMode: true},
  });
  expect(await screen.findByText('Waiting for a connection')).toBeOnTheScreen();
});

describe('on another tab', () => {
  async function reconnectOnSettingsTab(
    changes = {},
    interceptor = () => undefined,
  ) {
    const app = await openRegionsTab({
      prepare: queueDownloads('Town'),
      device: {isAirplaneMode: true},
    });
    await openMainTab('Settings');
    await screen.findByRole('heading', {name: 'Settings'});
    app.server.setInterceptor(interceptor);
    app.device.setState({isAirplaneMode: false, ...changes});
  }

  test('a finished download is announced', async () => {
    await reconnectOnSettingsTab();
    expect(await screen.findByText('Town is ready offline')).toBeOnTheScreen();
  });

  test('a failed download is announced', async () => {
    await reconnectOnSettingsTab({}, () => NOT_FOUND);
    expect(
      await screen.findByText("Couldn't finish downloading Town"),
    ).toBeOnTheScreen();
  });

  test('a download continues on mobile data once the user allows it', async () => {
    await reconnectOnSettingsTab({isCellular: true});
    await screen.findByText('Use mobile data?');
    await pressControl('button', 'Use mobile data');
    expect(await screen.findByText('Town is ready offline')).toBeOnTheScreen();
  });

  test('a download keeps waiting if the user declines mobile data', async () => {
    await reconnectOnSettingsTab({isCellular: true});
    await pressControl('button', 'Wait for Wi-Fi');
    await openMainTab('Regions');
    expect(await screen.findByText('Waiting for Wi-Fi')).toBeOnTheScreen();
  });
});
