import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {createStops} from '../../../../test/fixtures/createRoute';
import {
  createSavedItinerary,
  openTab,
  pressButton,
  renderRoute,
  waitForRows,
} from '../../../../test/route/renderRoute';

const itineraries = [createSavedItinerary({stops: createStops(3, 4)})];
const SAVED_ROWS = ['10:30 Place 3', '11:00 Place 4'];

async function openItineraries() {
  await openTab('Saved');
  fireEvent.press(await screen.findByRole('tab', {name: 'Itineraries'}));
}

async function renderItineraries(draft = {}) {
  const app = await renderRoute({itineraries, draft});
  await openItineraries();
  return app;
}

async function submitName(name: string) {
  const field = await screen.findByLabelText('Name');
  fireEvent.changeText(field, name);
  await waitFor(() =>
    expect(screen.getByRole('button', {name: 'Save'})).toBeEnabled(),
  );
  await pressButton('Save');
}

async function deleteItinerary() {
  await renderItineraries();
  await pressButton('Actions for Sunday');
  await pressButton(/Delete saved route/);
}

test('lists a saved route under the names of its first and last stop', async () => {
  await renderRoute();
  await pressButton('Save route');
  await pressButton('Save');

  await openItineraries();

  await screen.findByText('Place 1 to Place 2');
  expect(screen.getByText('2 stops · 1 h · 1.5 km')).toBeOnTheScreen();
});

test('reports a failed save', async () => {
  const app = await renderRoute();
  app.disk.setFreeBytes(0);

  await pressButton('Save route');
  await pressButton('Save');

  expect(await screen.findByText(/^Couldn't save/)).toBeOnTheScreen();
});

test('saving a reopened itinerary replaces it', async () => {
  await renderItineraries({stops: []});
  await pressButton(/^Sunday/);
  fireEvent.press(await screen.findByRole('switch', {name: /Return to start/}));

  await pressButton('Save route');
  await openItineraries();

  await screen.findByText('2 stops · 2 h · 6 km');
  expect(screen.getAllByRole('button', {name: /^Actions for/})).toHaveLength(1);
});

test('renames an itinerary', async () => {
  await renderItineraries();
  await pressButton('Actions for Sunday');
  await pressButton(/Rename/);

  await submitName('Monday');

  expect(
    await screen.findByRole('button', {name: 'Actions for Monday'}),
  ).toBeOnTheScreen();
});

test('deletes an itinerary', async () => {
  await deleteItinerary();

  expect(await screen.findByText('No itineraries yet')).toBeOnTheScreen();
});

test('Undo restores a deleted itinerary', async () => {
  await deleteItinerary();
  await screen.findByText('No itineraries yet');

  await pressButton('Undo');

  expect(
    await screen.findByRole('button', {name: 'Actions for Sunday'}),
  ).toBeOnTheScreen();
});

test('shares an itinerary as a GPX file', async () => {
  const app = await renderItineraries();
  await pressButton('Actions for Sunday');

  await pressButton(/Export as GPX/);

  await waitFor(() =>
    expect(app.records.sharedFiles).toEqual([
      {
        fileName: 'Sunday.gpx',
        mimeType: 'application/gpx+xml',
        text: expect.stringContaining('<name>Place 3</name>'),
      },
    ]),
  );
});

describe('opening an itinerary', () => {
  test('shows it at once if the draft is empty', async () => {
    await renderItineraries({stops: []});

    await pressButton(/^Sunday/);

    await waitForRows(SAVED_ROWS);
  });

  test.each([
    ['Keep editing', ['10:10 Place 1', '10:40 Place 2']],
    ['Discard', SAVED_ROWS],
  ])(
    'over an unsaved draft follows the choice %s',
    async (choice, expectedRows) => {
      await renderItineraries();
      await pressButton(/^Sunday/);

      await pressButton(choice);

      await waitForRows(expectedRows);
    },
  );

  test('can save the unsaved draft first', async () => {
    await renderItineraries();
    await pressButton(/^Sunday/);

    await pressButton('Save first');
    await waitForRows(SAVED_ROWS);
    await openItineraries();

    expect(await screen.findByText('Place 1 to Place 2')).toBeOnTheScreen();
  });
});
