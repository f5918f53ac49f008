import {createPlace} from '../../../test/fixtures/createPlace';
import {findNamesake, getShortTitle} from './regionName';

const TOWER = createPlace({
  title: 'Tower',
  category: 'history',
  notability: 900,
});
const DISTRICT = createPlace({
  title: 'Soho',
  category: 'area',
  notability: 100,
});

test.each([
  ['Springfield, Illinois', 'Springfield'],
  ['Soho (London)', 'Soho'],
  ['Kyoto', 'Kyoto'],
  ['x'.repeat(100), `${'x'.repeat(39)}…`],
])('getShortTitle(%j) is %j', (title, expectedName) => {
  expect(getShortTitle(title)).toBe(expectedName);
});

test('a town that qualifies several titles names the area', () => {
  const sights = ['Pantheon, Rome', 'Forum, Rome', 'Zoo, Rome'].map(title =>
    createPlace({title, category: 'history'}),
  );
  expect(findNamesake([DISTRICT, ...sights])?.name).toBe('Rome');
});

test('a district comes before a more notable sight', () => {
  expect(findNamesake([TOWER, DISTRICT])).toMatchObject({
    name: 'Soho',
    isArea: true,
  });
});

test('a sight names an area without a district', () => {
  expect(findNamesake([TOWER])).toMatchObject({name: 'Tower', isArea: false});
});

test('an area without places has no namesake', () => {
  expect(findNamesake([])).toBeNull();
});
