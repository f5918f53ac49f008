import {PLACE_CATEGORIES, type PlaceCategory} from '../place/types';
import {CATEGORY_SUFFIXES, CATEGORY_WORDS} from './categoryKeywords';

interface CategorySignals {
  title: string;
  description: string | null;
  /** The article's lead text; may be empty. */
  summary: string;
  /** The `type` of the article's GeoData coordinate. */
  geoType: string | null;
}

// `landmark` is absent because editors use it for anything.
const GEO_TYPE_CATEGORIES = new Map<string | null, PlaceCategory>([
  ['adm1st', 'area'],
  ['adm2nd', 'area'],
  ['adm3rd', 'area'],
  ['city', 'area'],
  ['country', 'area'],
  ['state', 'area'],
  ['airport', 'transport'],
  ['railwaystation', 'transport'],
  ['edu', 'organisation'],
  ['event', 'event'],
  ['forest', 'nature'],
  ['glacier', 'nature'],
  ['isle', 'nature'],
  ['mountain', 'nature'],
  ['pass', 'nature'],
  ['river', 'nature'],
  ['waterbody', 'nature'],
]);

const WORD_SEPARATOR = /[\s"'’«»()（）/.-]+/;
const PHRASE_END =
  /[,;:(（、]| (?:\S+ing the|and|around|at|by|for|from|in|near|of|on|opposite|over|that|which|with|al|d[aeiu]|del|dell[aeo]|dei|des|en|von|в|на|في) | (?:all|d|dell)['’]/;
const POSSESSIVE = /\S+['’]s /g;
const PREDICATE = / (?:is|are|was|were|es|fue|est|ist|è|é|—) ([^.]+)/;
const MAX_LEAD_LENGTH = 300;

function listKeywords(
  table: typeof CATEGORY_WORDS,
): Array<[string, PlaceCategory]> {
  return PLACE_CATEGORIES.flatMap(category =>
    (table[category]?.split(/\s+/) ?? []).map(
      (keyword): [string, PlaceCategory] => [keyword, category],
    ),
  );
}

const categoryByWord = new Map(listKeywords(CATEGORY_WORDS));
const suffixCategories = listKeywords(CATEGORY_SUFFIXES);

function getWordCategory(word: string): PlaceCategory | undefined {
  return (
    categoryByWord.get(word) ??
    suffixCategories.find(([suffix]) => word.endsWith(suffix))?.[1]
  );
}

/**
 * Classifies the leading noun phrase by its last known noun, so that "Green
 * Park station" is transport and "Museum of the Walls" is art.
 */
function getPhraseCategory(text: string): PlaceCategory | undefined {
  const [phrase] = text.toLowerCase().split(PHRASE_END, 1);
  return phrase
    .replace(POSSESSIVE, '')
    .split(WORD_SEPARATOR)
    .map(getWordCategory)
    .filter(category => category !== undefined)
    .pop();
}

/** Returns `other` if no signal is recognized, as in languages without keywords. */
export function getCategory({
  title,
  description,
  summary,
  geoType,
}: CategorySignals): PlaceCategory {
  const predicate = PREDICATE.exec(summary.slice(0, MAX_LEAD_LENGTH))?.[1];
  const qualifier = /[(（](.+)[)）]$/.exec(title)?.[1];
  // Editors also give the type `city` to palaces and squares that lie in one.
  const leadingNoun = geoType === 'city' ? title.split(' ', 1)[0] : '';
  return (
    getPhraseCategory(description ?? '') ??
    getPhraseCategory(predicate ?? '') ??
    getPhraseCategory(leadingNoun) ??
    GEO_TYPE_CATEGORIES.get(geoType) ??
    getPhraseCategory(qualifier ?? '') ??
    getPhraseCategory(title) ??
    'other'
  );
}
