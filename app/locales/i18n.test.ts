import {t} from 'i18next';

import {initializeI18n} from './i18n';

test.each([
  ['en-GB', 1, '1 place'],
  ['en-GB', 7003, '7,003 places'],
  ['de-DE', 7003, '7.003 Orte'],
  ['de-CH', 7003, /^7['’]003 Orte$/],
  ['es-MX', 0, '0 lugares'],
  ['es-MX', 70_000, '70,000 lugares'],
  ['es-ES', 1_000_000, '1.000.000 de lugares'],
  ['fr-FR', 0, '0 lieu'],
  ['it-IT', 2, '2 luoghi'],
])('in %s, a count of %d places is %s', (tag, count, expected) => {
  initializeI18n([tag]);
  expect(t('radar:count', {count})).toMatch(expected);
});

test.each([
  ['map:offline', 'Offline – showing downloaded regions'],
  ['map:retrying', "Couldn't load places; retrying"],
  ['translation:label', 'AI-translated'],
  ['regions:empty.title', 'No regions yet'],
  ['regions:downloadRegion', 'Download region'],
  ['regions:notEnoughSpace', 'Not enough space (need 58 MB)'],
  ['route:optimize.label', 'Optimize'],
  ['saved:unseen.seenCount', '3 of 65 seen'],
  ['radar:denied.title', 'Turn on location to see nearby places'],
] as const)('the English wording of %s is fixed', (key, expected) => {
  initializeI18n(['en-GB']);
  expect(t(key, {megabytes: 58, seenCount: 3, placeCount: 65})).toBe(expected);
});
