import {getMissingRegions} from './getMissingRegions';

const ROME = {name: 'Rome', bbox: [12.4, 41.8, 12.6, 42], lang: 'en'};

test('a stored region is not missing, whatever its name', () => {
  const stored = {...ROME, name: 'Holiday', state: 'ready'};

  expect(getMissingRegions([ROME], [stored])).toEqual([]);
});

test('a cancelled region is missing', () => {
  const stored = {...ROME, state: 'cancelled'};

  expect(getMissingRegions([ROME], [stored])).toEqual([ROME]);
});

test('a region that is stored in another language is missing', () => {
  const stored = {...ROME, lang: 'it', state: 'ready'};

  expect(getMissingRegions([ROME], [stored])).toEqual([ROME]);
});
