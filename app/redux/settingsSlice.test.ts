import {startFakes} from '../../test/support/startFakes';
import {createRuntime} from '../services/createRuntime';
import {selectSettings, updateSettings} from './settingsSlice';
import {createStore} from './store';

test('a failed save keeps a change that was made in the meantime', async () => {
  const {services} = startFakes();
  const {dispatch, getState} = createStore(createRuntime(services));
  jest
    .spyOn(services.keyValueStore, 'setItem')
    .mockRejectedValueOnce(new Error('The disk is full'));

  await Promise.allSettled([
    dispatch(updateSettings({units: 'mi'})),
    dispatch(updateSettings({radarRadiusM: 500})),
  ]);

  expect(selectSettings(getState())).toMatchObject({
    units: 'km',
    radarRadiusM: 500,
  });
});
