import {startFakes} from '../../../../test/support/startFakes';
import {startUsageRecorder} from '../../../../test/usage/startUsageRecorder';
import {postUsageEvent} from './postUsageEvent';

test('a refused post is dropped without a retry', async () => {
  const recorder = await startUsageRecorder(503);
  const {services} = startFakes({config: {analyticsUrl: recorder.url}});

  await postUsageEvent(services, {name: 'app_opened'});

  await recorder.close();
  expect(recorder.getEvents()).toEqual([{name: 'app_opened'}]);
});

test('nothing is posted without analyticsUrl', async () => {
  const {services} = startFakes({config: {analyticsUrl: null}});
  const post = jest.spyOn(services.http, 'post');

  await postUsageEvent(services, {name: 'app_opened'});

  expect(post).not.toHaveBeenCalled();
});
