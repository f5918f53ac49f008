import {createSeededRandom} from '../../app/domain/random';
import {normalizeSearchText} from '../../app/domain/search/normalizeSearchText';
import {searchTitles} from '../../app/domain/search/searchTitles';
import type {StoredPlaces} from '../../app/services/storage/types';
import {SEED} from '../faults/support/seed';
import type {Report} from './report';

const SAMPLE_SIZE = 500;
const MIN_TOP_FIVE_SHARE = 0.95;
const MIN_TYPO_WORD_LENGTH = 4;
const LETTERS = 'abcdefghijklmnopqrstuvwxyz';

/** Substitutes, deletes, inserts or transposes one letter of a word that tolerates a typo. */
function addTypo(text: string, getRandom: () => number): string {
  const getIndex = (length: number) => Math.floor(getRandom() * length);
  const words = [...text.matchAll(/\p{L}+/gu)].filter(
    ([word]) => word.length >= MIN_TYPO_WORD_LENGTH,
  );
  if (words.length === 0) {
    return text;
  }
  const word = words[getIndex(words.length)];
  const offset = word.index + getIndex(word[0].length - 1);
  const [first, second] = [text[offset], text[offset + 1]];
  const letter = LETTERS[getIndex(LETTERS.length)];
  const replacements = [
    letter + second,
    second,
    letter + first + second,
    second + first,
  ];
  return (
    text.slice(0, offset) +
    replacements[getIndex(replacements.length)] +
    text.slice(offset + 2)
  );
}

/** `storedPlaces` must hold one region. */
export async function checkSearch(
  storedPlaces: StoredPlaces,
  report: Report,
): Promise<void> {
  const [{normalizedTitles, loadEntries}] =
    await storedPlaces.getTitleIndexes();
  const entries = await loadEntries([...normalizedTitles.keys()]);
  const findTitles = (query: string, limit: number) =>
    searchTitles(normalizedTitles, query, limit).map(
      index => normalizedTitles[index],
    );
  report.checkNone(
    'each title typed in full comes first',
    entries
      .map(({title}) => title)
      .filter(title => findTitles(title, 1)[0] !== normalizeSearchText(title)),
  );

  const getRandom = createSeededRandom(SEED);
  const foundCount = Array.from({length: SAMPLE_SIZE}).filter(() => {
    const index = Math.floor(getRandom() * entries.length);
    const unaccented = entries[index].title
      .normalize('NFD')
      .replace(/\p{M}/gu, '');
    return findTitles(addTypo(unaccented, getRandom), 5).includes(
      normalizedTitles[index],
    );
  }).length;
  report.check(
    `${foundCount} of ${SAMPLE_SIZE} titles without accents and with a typo are in the top 5 (seed ${SEED})`,
    foundCount >= MIN_TOP_FIVE_SHARE * SAMPLE_SIZE,
  );
}
