import {screen} from '@testing-library/react-native';

import {createDataset} from '../../../dev/server/startFakeServer';
import {renderApp} from '../../../test/renderApp';
import {openMainTab, pressControl} from '../../../test/userData/pressControl';

test("the Translate sheet starts with the article language and the phone's", async () => {
  await renderApp({
    dataset: createDataset({places: [{title: 'Gate', lat: 48.1, lon: 11.5}]}),
    regions: [{name: 'Town', bbox: [11.49, 48.09, 11.51, 48.11]}],
    settings: {lang: 'es'},
    device: {localeTags: ['pl-PL']},
  });
  await openMainTab('Regions');
  await pressControl('button', 'Actions for Town');

  await pressControl('button', /Translate summaries/);

  const [first, second] = await screen.findAllByRole('radio');
  expect(first).toHaveTextContent(/Español/);
  expect(second).toHaveTextContent(/Polski/);
});
