import type {Article} from '../dataset/types';

/** Approximates the search engine's ranking, which counts incoming links. */
export function getRelevance(article: Article): number {
  return 1 + (article.langlinkscount ?? 0) + (article.length ?? 0) / 1e6;
}

/** Returns `items` in descending order of score. */
export function sortByScore<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item[] {
  return items
    .map(item => ({item, score: getScore(item)}))
    .sort((first, second) => second.score - first.score)
    .map(({item}) => item);
}

/** Returns `articles` in a pseudo-random order that `seed` determines. */
export function shuffleArticles<Item extends Article>(
  articles: readonly Item[],
  seed: number,
): Item[] {
  return sortByScore(
    articles,
    ({pageId}) => Math.abs(Math.sin(pageId * 12.9898 + seed) * 43758.5453) % 1,
  );
}
