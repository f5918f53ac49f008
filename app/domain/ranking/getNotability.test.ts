import {getNotability, type NotabilitySignals} from './getNotability';

const SIGHT: NotabilitySignals = {
  languageCount: 10,
  hasPhoto: false,
  lengthBytes: 10_000,
  category: 'history',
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

test('is an integer', () => {
  expect(Number.isInteger(getNotability(SIGHT))).toBe(true);
});
