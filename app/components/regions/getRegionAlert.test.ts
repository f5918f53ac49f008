import {
  cancelJob,
  createRegion,
  failJob,
  finishJob,
  markDataMissing,
  queueJob,
} from '../../domain/region/transitions';
import {getRegionAlert} from './getRegionAlert';

const downloading = queueJob(createRegion({createdAt: '2027-01-01'}), {
  kind: 'download',
});
const ready = finishJob(downloading, '2027-01-02');
const updating = queueJob(ready, {kind: 'update'});
const FAILURE = {cause: 'connection'};

test.each([
  ['a finished download', 'ready', downloading, ready],
  ['a failed download', 'failed', downloading, failJob(downloading, FAILURE)],
  ['a cancelled download', null, downloading, cancelJob(downloading)],
  ['a finished update', 'updated', updating, finishJob(updating, '2027-01-03')],
  ['a failed update', 'updateFailed', updating, failJob(updating, FAILURE)],
  ['a cancelled update', null, updating, cancelJob(updating)],
  ['lost files', 'dataMissing', ready, markDataMissing(ready)],
  ['a rename', null, ready, {...ready, name: 'Trip'}],
])('%s gives the alert %s', (_, expectedAlert, previous, region) => {
  expect(getRegionAlert(previous, region)).toBe(expectedAlert);
});
