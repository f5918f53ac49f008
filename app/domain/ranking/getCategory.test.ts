import {getCategory} from './getCategory';

const NO_SIGNALS = {title: 'X', description: null, summary: '', geoType: null};

test.each([
  ['Green Park station', 'transport'],
  ['Museum of the Walls', 'art'],
  ['Battle of Stamford Bridge', 'event'],
  ['Mercury (statue)', 'art'],
  ['Anfiteatro Flavio', 'history'],
  ['Iglesia de San Pedro', 'religion'],
  ["Orto Botanico dell'Università", 'nature'],
  ['Frauenkirche', 'religion'],
  ['Церковь Рождества', 'religion'],
  ['東京駅', 'transport'],
  ['متحف اللوفر', 'art'],
])('classifies the title %s as %s', (title, expected) => {
  expect(getCategory({...NO_SIGNALS, title})).toBe(expected);
});

test('prefers the description to the title', () => {
  const signals = {title: 'Hyde Park', description: 'Neighborhood in Chicago'};

  expect(getCategory({...NO_SIGNALS, ...signals})).toBe('area');
});

test('reads the predicate of the first sentence', () => {
  const summary = 'St. Mary Park is a Gothic church near the station.';

  expect(getCategory({...NO_SIGNALS, summary})).toBe('religion');
});

test('ignores the object of a participle', () => {
  const summary = 'It is a stone bridge connecting the two river banks.';

  expect(getCategory({...NO_SIGNALS, summary})).toBe('building');
});

test('prefers the GeoData type to the title', () => {
  const signals = {title: 'Forest Hill', geoType: 'railwaystation'};

  expect(getCategory({...NO_SIGNALS, ...signals})).toBe('transport');
});

test.each([
  ['Palazzo Mancini', 'building'],
  ['Notting Hill', 'area'],
])('classifies %s with the GeoData type city as %s', (title, expected) => {
  expect(getCategory({...NO_SIGNALS, title, geoType: 'city'})).toBe(expected);
});

test('ignores a possessive noun', () => {
  const description = "The city's oldest landmark";

  expect(getCategory({...NO_SIGNALS, description})).toBe('other');
});

test('falls back to other in a language without keywords', () => {
  const signals = {title: 'Helsingin tuomiokirkko', geoType: 'landmark'};

  expect(getCategory({...NO_SIGNALS, ...signals})).toBe('other');
});
