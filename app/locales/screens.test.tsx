import {fireEvent, screen} from '@testing-library/react-native';

import {startDailyPhone} from '../../test/daily/startDailyPhone';
import {renderApp} from '../../test/renderApp';
import {openMainTab, pressControl} from '../../test/userData/pressControl';

test.each([
  ['en-US', 'Regions', 'No regions yet'],
  ['es-MX', 'Regiones', 'Aún no hay regiones'],
  ['fr-CA', 'Régions', 'Pas encore de région'],
  ['de-Latn-CH-u-co-phonebk', 'Regionen', 'Noch keine Regionen'],
  ['it-IT', 'Regioni', 'Ancora nessuna regione'],
])('a device in %s shows the %s tab', async (tag, tabName, expected) => {
  await renderApp({device: {localeTags: [tag]}});

  await openMainTab(tabName);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('the language picker finds a language by its name in the interface language', async () => {
  await renderApp({device: {localeTags: ['de-DE']}});
  await openMainTab('Optionen');
  await pressControl('button', /Artikelsprache/);

  fireEvent.changeText(
    await screen.findByPlaceholderText('Sprache suchen'),
    'Ungarisch',
  );

  expect(await screen.findByText('Magyar')).toBeOnTheScreen();
});

test('the daily notification is in the interface language', async () => {
  const phone = await startDailyPhone({device: {localeTags: ['it-IT']}});

  const [notification] = phone.fake.getPendingNotifications();

  expect(notification.payload.title).toMatch(/^Luogo di oggi: /);
});
