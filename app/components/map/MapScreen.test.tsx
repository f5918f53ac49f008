import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {
  findButton,
  getCoordinateAt,
  renderTown,
} from '../../../test/support/mapScreen';
import {getViewportPoint} from '../../domain/geo/mercator';

const MUSEUM_CLUSTER = 'Town Museum and 1 more place';

async function markOldChurch(mark: 'Favourite' | 'Seen') {
  fireEvent.press(await findButton('Old Church'));
  fireEvent.press(await screen.findByLabelText(mark));
  fireEvent.press(await findButton('Close'));
}

describe('pins', () => {
  test('a tap on a pin opens its place', async () => {
    await renderTown();

    fireEvent.press(await findButton('Old Church'));

    expect(
      await screen.findByRole('heading', {name: 'Old Church'}),
    ).toBeOnTheScreen();
  });

  test('the map moves a selected pin above the sheet', async () => {
    const app = await renderTown();

    fireEvent.press(await findButton('City Park'));

    await waitFor(() =>
      expect(
        getViewportPoint(app.map.getViewport(), getCoordinateAt(290, 700)).y,
      ).toBeLessThan(600),
    );
  });

  test('a tap on the map closes the place', async () => {
    await renderTown();
    fireEvent.press(await findButton('Old Church'));
    await screen.findByRole('heading', {name: 'Old Church'});

    fireEvent.press(
      screen.getByTestId('map-background', {includeHiddenElements: true}),
    );

    await waitFor(() =>
      expect(screen.queryByRole('heading', {name: 'Old Church'})).toBeNull(),
    );
  });

  test('a tap on a cluster zooms in until it splits', async () => {
    await renderTown();

    fireEvent.press(await findButton(MUSEUM_CLUSTER));

    expect(await findButton('Lion Statue')).toBeOnTheScreen();
  });

  test('a tap on places with one coordinate lists them', async () => {
    await renderTown();

    fireEvent.press(await findButton('Clock Tower and 1 more place'));

    expect(await screen.findByText('2 places at this spot')).toBeOnTheScreen();
    expect(await findButton(/Great Fire/)).toBeOnTheScreen();
  });

  test('a place without a pin is a dot that opens it', async () => {
    const app = await renderTown();
    await findButton('City Park');
    app.map.setCamera({center: getCoordinateAt(195, 280)});

    fireEvent.press(await screen.findByTestId('map-dot-place-dots-0'));

    expect(
      await screen.findByRole('heading', {name: 'City Park'}),
    ).toBeOnTheScreen();
  });

  test('the list holds every place in view, most notable first', async () => {
    await renderTown();

    fireEvent.press(await findButton('6 places, show as a list'));

    await screen.findByText('Places in view');
    const titles = screen
      .getAllByText(/^(Old|City|Town|Lion|Clock|Great) \w+$/)
      .map(text => text.props.children);
    expect(titles).toEqual([
      'Old Church',
      'City Park',
      'Town Museum',
      'Clock Tower',
      'Lion Statue',
      'Great Fire',
    ]);
  });
});

describe('filters', () => {
  test('Favourites shows only the favourites, marked', async () => {
    await renderTown();
    await markOldChurch('Favourite');

    fireEvent.press(await screen.findByRole('radio', {name: 'Favourites'}));

    expect(await findButton('1 place, show as a list')).toBeOnTheScreen();
    expect(await findButton('Old Church, favourite')).toBeOnTheScreen();
  });

  test('Unseen hides a seen place', async () => {
    await renderTown();
    await markOldChurch('Seen');
    await findButton('Old Church, seen');

    fireEvent.press(screen.getByRole('radio', {name: 'Unseen'}));

    await waitFor(() =>
      expect(screen.queryByRole('button', {name: /Old Church/})).toBeNull(),
    );
  });

  test('a type hides the other types', async () => {
    await renderTown();
    fireEvent.press(await findButton('Type'));

    fireEvent.press(
      await screen.findByRole('checkbox', {name: 'Museums and art'}),
    );
    fireEvent.press(await findButton('Done'));

    expect(await findButton('2 places, show as a list')).toBeOnTheScreen();
    expect(await findButton(MUSEUM_CLUSTER)).toBeOnTheScreen();
  });

  test('a filter without matches offers to show all places', async () => {
    await renderTown();
    fireEvent.press(await screen.findByRole('radio', {name: 'Favourites'}));
    await screen.findByText('No favourites here');

    fireEvent.press(await findButton('Show all'));

    expect(await findButton('Old Church')).toBeOnTheScreen();
  });
});
