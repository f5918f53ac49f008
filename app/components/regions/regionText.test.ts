import i18next from 'i18next';

import {initializeI18n} from '../../locales/i18n';
import {describeFailure, describeProgress} from './regionText';

initializeI18n(['en-GB']);
const t = i18next.getFixedT('en-GB', 'regions');
const formatters = {formatDuration: minutes => `${minutes} min`};

test.each([
  [
    {
      phase: 'photos',
      completedCount: 2140,
      totalCount: 5310,
      timeLeftMs: 1_080_000,
    },
    'Saving photos · 2,140 of 5,310 · about 18 min left',
  ],
  [
    {phase: 'summaries', completedCount: 20, totalCount: 40, timeLeftMs: 900},
    'Saving summaries · 20 of 40 · under a minute left',
  ],
  [
    {phase: 'places', completedCount: 412, totalCount: null, timeLeftMs: null},
    'Finding places · 412 found',
  ],
])('describeProgress(%j) is %j', (job, expectedText) => {
  expect(describeProgress(t, formatters, job)).toBe(expectedText);
});

test('a failure says how many places are kept', () => {
  const region = {state: 'failed', isUsableOffline: true, placeCount: 412};
  expect(describeFailure(t, region, {cause: 'connection'})).toBe(
    'Connection lost · 412 places kept',
  );
});

test('the needed space is rounded up to whole megabytes', () => {
  const failure = {cause: 'notEnoughSpace', neededBytes: 1_200_100_000};
  expect(describeFailure(t, {state: 'failed', progress: 0}, failure)).toBe(
    'Not enough space (need 1,201 MB)',
  );
});
