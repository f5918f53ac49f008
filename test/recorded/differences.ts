// The recordings come from MediaWiki 1.39 with GeoData's database backend and
// local files. The fake server follows Wikipedia where the two differ.

interface Difference {
  reason: string;
  /** Keys left out of the comparison, at any depth. */
  ignoredKeys?: string[];
}

const COMMONS_FILE: Difference = {
  reason:
    'Wikipedia reports Commons files as missing and shared; the fake has no Credit or responsiveUrls.',
  ignoredKeys: [
    'pageid',
    'missing',
    'known',
    'imagerepository',
    'Credit',
    'responsiveUrls',
  ],
};

const GENERATOR_INDEX: Difference = {
  reason: "Wikipedia's backend adds an index to each page of the generator.",
  ignoredKeys: ['index'],
};

export const PARTIAL_COMPARISONS: Record<string, Difference> = {
  'generator-geosearch-colimit-max': GENERATOR_INDEX,
  'generator-geosearch-colimit-trap': GENERATOR_INDEX,
  'generator-geosearch-pilimit-trap': GENERATOR_INDEX,
  'geosearch-saturated': {
    reason: 'The database backend sorts by an approximate distance.',
    ignoredKeys: ['distances'],
  },
  'imageinfo-credit': COMMONS_FILE,
  'imageinfo-credit-large': COMMONS_FILE,
  'extracts-without-exintro': {
    reason: 'A dataset has the lead text only.',
    ignoredKeys: ['extract'],
  },
  'unknown-prop-warning': {
    reason: 'Wikipedia has the description and langlinkscount modules.',
    ignoredKeys: ['warnings', 'langlinkscount'],
  },
  prefixsearch: {
    reason: 'The ranking depends on the search backend.',
    ignoredKeys: ['index'],
  },
  random: {
    reason: 'The selection is random.',
    ignoredKeys: ['pageid', 'title', 'lat', 'lon'],
  },
};

export const EXCLUSIONS: Record<string, Difference> = {
  'geosearch-bbox-db-backend-empty': {
    reason: 'A defect of the database backend, which Wikipedia does not use.',
  },
  'geosearch-sort-relevance-unsupported': {
    reason: "Wikipedia's backend supports gssort=relevance.",
  },
  'geosearch-primary-all': {
    reason: 'A dataset has primary coordinates only.',
  },
};
