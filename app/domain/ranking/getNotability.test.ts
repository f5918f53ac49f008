import {getNotability, type NotabilitySignals} from './getNotability';

const SIGHT: NotabilitySignals = {
  languageCount: 10,
  hasPhoto: false,
  lengthBytes: 10_000,
  category: 'history',
  hasText: true,
};

test.each([{languageCount: 20}, {hasPhoto: true}, {lengthBytes: 20_000}])(
  'increases with %j',
  change => {
    expect(getNotability({...SIGHT, ...change})).toBeGreaterThan(
      getNotability(SIGHT),
    );
  },
);

test.each(['organisation', 'event', 'area'] as const)(
  'ranks a longer article of the category %s below a sight',
  category => {
    expect(
      getNotability({...SIGHT, category, lengthBytes: 200_000}),
    ).toBeLessThan(getNotability(SIGHT));
  },
);

test('ranks a city in 200 languages below a sight in 10', () => {
  expect(
    getNotability({...SIGHT, category: 'area', languageCount: 200}),
  ).toBeLessThan(getNotability(SIGHT));
});

test('ranks an unclassified title with a photo like a sight', () => {
  const sight = {...SIGHT, hasPhoto: true};

  expect(getNotability({...sight, category: 'other', hasText: false})).toBe(
    getNotability(sight),
  );
});

test.each([
  {hasPhoto: true, hasText: true},
  {hasPhoto: false, hasText: false},
])('ranks an unclassified article with %j below a sight', signals => {
  expect(getNotability({...SIGHT, ...signals, category: 'other'})).toBeLessThan(
    getNotability({...SIGHT, ...signals}),
  );
});

test('is an integer', () => {
  expect(Number.isInteger(getNotability(SIGHT))).toBe(true);
});
