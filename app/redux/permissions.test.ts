import {startFakes} from '../../test/support/startFakes';
import {createRuntime} from '../services/createRuntime';
import {permissionChanged, selectPermission} from './deviceSlice';
import {refreshPermission} from './permissions';
import {createStore} from './store';

test('a failed check keeps the known status', async () => {
  const {services} = startFakes();
  const {dispatch, getState} = createStore(createRuntime(services));
  dispatch(permissionChanged({name: 'location', status: 'granted'}));
  jest
    .spyOn(services.permissions, 'check')
    .mockRejectedValue(new Error('No activity is attached'));

  await dispatch(refreshPermission('location'));

  expect(selectPermission(getState(), 'location')).toBe('granted');
});
