import {normalizeSearchText} from './normalizeSearchText';

test.each([
  ["St. Peter's  Basilica ", 'st peters basilica'],
  ['Castel Sant’Angelo', 'castel santangelo'],
  ['Gesù – Roma (1584)', 'gesu roma 1584'],
  ['Straße, Œuvre, ﬁord, Ærø', 'strasse oeuvre fiord aero'],
  ['Łódź Đà Nẵng Þingvellir', 'lodz da nang thingvellir'],
  ['İSTANBUL Topkapı', 'istanbul topkapi'],
  ['Hawaiʻi', 'hawaii'],
  ['Ｔｏｋｙｏ　１０９', 'tokyo 109'],
  ['.*+?()[]{}|^$\\\n', ''],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

test.each([
  ['Greek accents and final sigma', 'Ολυμπος', 'ΌΛΥΜΠΟΣ'],
  ['Cyrillic ё', 'Орёл', 'орел'],
  ['Hebrew points', 'יְרוּשָׁלַיִם', 'ירושלים'],
  ['Arabic vowel marks and tatweel', 'القَاهِـرَة', 'القاهره'],
  ['Arabic hamza', 'الأزهر', 'الازهر'],
  ['Persian letter forms and digits', 'کیش ۱۲', 'كيش 12'],
  ['half-width katakana', 'ﾊﾟﾝﾃｵﾝ', 'パンテオン'],
  ['hiragana and katakana', 'とうきょう', 'トウキョウ'],
  ['Thai tone marks', 'แม่น้ำ', 'แมนำ'],
])('ignores %s', (_, first, second) => {
  expect(normalizeSearchText(first)).toBe(normalizeSearchText(second));
});

test('keeps Devanagari vowel signs, which distinguish names', () => {
  expect(normalizeSearchText('किला')).not.toBe(normalizeSearchText('कला'));
});

test('leaves its own result unchanged', () => {
  const normalized = normalizeSearchText('İẞ ½ ℃ ΟΔΟΣ 서울 ガ ﷲ');
  expect(normalizeSearchText(normalized)).toBe(normalized);
});
