import {createFakeServices} from '../../../dev/fakes/createFakeServices';
import {createDefaultSettings} from '../../domain/settings/settings';
import {loadSettings, saveSettings} from './settingsStorage';

const defaults = createDefaultSettings('en', 'km');
let keyValueStore;

beforeEach(() => {
  keyValueStore = createFakeServices().services.keyValueStore;
});

test('saved settings load unchanged', async () => {
  const settings = {...defaults, lang: 'zh-hant', notifyTime: '07:30'};
  await saveSettings(keyValueStore, settings);
  expect(await loadSettings(keyValueStore, defaults)).toEqual(settings);
});

test('an invalid field takes its default and the other fields are kept', async () => {
  await saveSettings(keyValueStore, {
    ...defaults,
    units: 'mi',
    notifyTime: '25:00',
  });
  expect(await loadSettings(keyValueStore, defaults)).toEqual({
    ...defaults,
    units: 'mi',
  });
});

test('text that is not JSON loads as the defaults', async () => {
  await keyValueStore.setItem('settings', '{"lang":');
  expect(await loadSettings(keyValueStore, defaults)).toEqual(defaults);
});
