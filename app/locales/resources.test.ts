import {LANGUAGES} from '../domain/language';
import {resources} from './resources';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

/** Returns each string of `tree` under its dotted key. */
function flattenStrings(tree: object, prefix = ''): Array<[string, string]> {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenStrings(value, `${prefix}${key}.`),
  );
}

function getPlaceholders(text = ''): string[] {
  return [...(text.match(/{{.*?}}/g) ?? [])].sort();
}

const englishStrings = new Map(flattenStrings(resources.en));

describe.each(Object.entries(resources))('%s', (language, namespaces) => {
  const strings = new Map(flattenStrings(namespaces));

  test('has exactly the English keys, in each of its plural categories', () => {
    const {pluralCategories} = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishStrings.keys()].flatMap(key =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map(category =>
            key.replace(PLURAL_SUFFIX, `_${category}`),
          )
        : [key],
    );
    expect({
      missingKeys: expectedKeys.filter(key => !strings.has(key)),
      extraKeys: [...strings.keys()].filter(key => !expectedKeys.includes(key)),
    }).toEqual({missingKeys: [], extraKeys: []});
  });

  test('has the placeholders of the English strings', () => {
    for (const [key, text] of strings) {
      const englishText =
        englishStrings.get(key) ??
        englishStrings.get(key.replace(PLURAL_SUFFIX, '_other'));
      expect({[key]: getPlaceholders(text)}).toEqual({
        [key]: getPlaceholders(englishText),
      });
    }
  });

  test('has no blank string', () => {
    expect([...strings].filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test('names every article language', () => {
    expect(Object.keys(namespaces.languages).sort()).toEqual(
      LANGUAGES.map(({code}) => code).sort(),
    );
  });
});

test('French has a no-break space before each double punctuation mark', () => {
  expect(
    flattenStrings(resources.fr).filter(([, text]) =>
      /[^\u00a0\u202f][:;?!»]/.test(text),
    ),
  ).toEqual([]);
});
