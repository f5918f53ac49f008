import {createPinLabel} from './pinGeometry';

test.each(['Pantheon, Rome', 'Pantheon (Rome)'])(
  'drops the qualifier of %s',
  title => {
    expect(createPinLabel(title)?.text).toBe('Pantheon');
  },
);

test('wraps a long title onto a second line', () => {
  expect(createPinLabel('Santa Maria sopra Minerva')?.lineCount).toBe(2);
});

test('gives no label to a title that needs three lines', () => {
  expect(createPinLabel('Santa Maria degli Angeli e dei Martiri')).toBeNull();
});

test('reserves more width for ideographs than for letters', () => {
  expect(createPinLabel('金閣寺')!.width).toBeGreaterThan(
    createPinLabel('Zoo')!.width,
  );
});
