import {createPinLabel} from './pinGeometry';

test.each(['Pantheon, Rome', 'Pantheon (Rome)'])(
  'drops the qualifier of %s',
  title => {
    expect(createPinLabel(title)?.lines).toEqual(['Pantheon']);
  },
);

test('breaks a long title at the space nearest its middle', () => {
  expect(createPinLabel('Santa Maria sopra Minerva')?.lines).toEqual([
    'Santa Maria',
    'sopra Minerva',
  ]);
});

test('gives no label to a title that needs three lines', () => {
  expect(createPinLabel('Santa Maria degli Angeli e dei Martiri')).toBeNull();
});

test('reserves more width for ideographs than for letters', () => {
  expect(createPinLabel('金閣寺')!.width).toBeGreaterThan(
    createPinLabel('Zoo')!.width,
  );
});
