import {CENTER, startApi} from '../../../test/api/startApi';
import {REQUEST_TIMEOUT_MS} from '../../services/api/request/runWithTimeout';
import {createRuntime} from '../../services/createRuntime';
import {createStore} from '../store';
import {editDraft} from './draftThunks';
import {planDraft} from './planDraft';

test('gives up after one timeout, although its request is still queued', async () => {
  const {server, clock, fake} = await startApi();
  server.setMode('unresponsive');
  const runtime = createRuntime(fake.services);
  const {dispatch} = createStore(runtime);
  dispatch(editDraft({start: {kind: 'point', coordinate: CENTER}}));
  for (let index = 0; index < 10; index++) {
    void runtime.onlinePlaces.searchPlaces(`query ${index}`, 'en', null, {});
  }

  const outcome = dispatch(planDraft());
  await clock.advanceTime(REQUEST_TIMEOUT_MS);

  expect(await outcome).toEqual({status: 'loadFailed'});
});
