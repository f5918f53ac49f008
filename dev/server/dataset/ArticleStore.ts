import {cacheResults} from '../cacheResults';
import {createArticle, type PlaceInput} from './createDataset';
import {getFileName, normalizeTitle} from './titles';
import type {Article, Dataset, Photo} from './types';

export interface StoredArticle extends Article {
  lastrevid: number;
}

type ArticleChanges = Partial<Omit<PlaceInput, 'pageId' | 'lang'>>;

const MADE_UP_ITEM_OFFSET = 1_000_000_000;

function getEnglishTitle(article: Article): string | undefined {
  return article.lang === 'en' ? article.title : article.enTitle;
}

function indexArticles(articles: StoredArticle[]) {
  return {
    articles,
    getById: cacheResults(
      () => new Map(articles.map(item => [item.pageId, item])),
    ),
    getByTitle: cacheResults(
      () => new Map(articles.map(item => [normalizeTitle(item.title), item])),
    ),
    getByEnglishTitle: cacheResults(
      () => new Map(articles.map(item => [getEnglishTitle(item), item])),
    ),
  };
}

/** The current pages of every wiki. Changes do not affect the dataset. */
export class ArticleStore {
  private readonly wikis = new Map<string, ReturnType<typeof indexArticles>>();
  /** Keyed by the name under which the API lists the file. */
  private readonly photos: Map<string, Photo>;
  private lastRevisionId = 0;
  private lastPageId = 0;

  constructor(dataset: Dataset) {
    this.photos = new Map(
      Array.from(dataset.photos, ([file, photo]) => [getFileName(file), photo]),
    );
    const articles = dataset.places.map(place => this.createRevision(place));
    for (const lang of new Set(articles.map(article => article.lang))) {
      this.setArticles(
        lang,
        articles.filter(article => article.lang === lang),
      );
    }
  }

  getArticles(lang: string): readonly StoredArticle[] {
    return this.wikis.get(lang)?.articles ?? [];
  }

  findById(lang: string, pageId: number): StoredArticle | undefined {
    return this.wikis.get(lang)?.getById().get(pageId);
  }

  findByTitle(lang: string, title: string): StoredArticle | undefined {
    return this.wikis.get(lang)?.getByTitle().get(normalizeTitle(title));
  }

  /** Returns the articles on the same subject in the other languages. */
  findTranslations(article: Article): StoredArticle[] {
    const englishTitle = getEnglishTitle(article);
    if (englishTitle === undefined) {
      return [];
    }
    return Array.from(this.wikis.keys())
      .filter(lang => lang !== article.lang)
      .sort()
      .flatMap(
        lang =>
          this.wikis.get(lang)?.getByEnglishTitle().get(englishTitle) ?? [],
      );
  }

  getWikidataId(article: Article): string | undefined {
    if (article.wikidataId === null) {
      return undefined;
    }
    const linked = [article, ...this.findTranslations(article)];
    const english = linked.find(item => item.lang === 'en');
    const knownId =
      english?.wikidataId ?? linked.find(item => item.wikidataId)?.wikidataId;
    const madeUpId =
      english && linked.length > 1
        ? `Q${MADE_UP_ITEM_OFFSET + english.pageId}`
        : undefined;
    return knownId ?? madeUpId;
  }

  findPhoto(fileName: string): Photo | undefined {
    return this.photos.get(getFileName(fileName));
  }

  addArticle(input: PlaceInput): StoredArticle {
    const article = createArticle(input, this.lastPageId + 1, this.photos);
    if (this.findById(article.lang, article.pageId)) {
      throw new Error(
        `pageId ${article.pageId} already exists in wiki "${article.lang}"`,
      );
    }
    const revision = this.createRevision(article);
    this.setArticles(article.lang, [
      ...this.getArticles(article.lang),
      revision,
    ]);
    return revision;
  }

  editArticle(
    lang: string,
    pageId: number,
    changes: ArticleChanges,
  ): StoredArticle {
    return this.addArticle({...this.deleteArticle(lang, pageId), ...changes});
  }

  deleteArticle(lang: string, pageId: number): StoredArticle {
    const article = this.findById(lang, pageId);
    if (!article) {
      throw new Error(`pageId ${pageId} does not exist in wiki "${lang}"`);
    }
    this.setArticles(
      lang,
      this.getArticles(lang).filter(item => item !== article),
    );
    return article;
  }

  private setArticles(lang: string, articles: StoredArticle[]): void {
    this.wikis.set(lang, indexArticles(articles));
  }

  private createRevision(article: Article): StoredArticle {
    this.lastPageId = Math.max(this.lastPageId, article.pageId);
    this.lastRevisionId += 1;
    return {...article, lastrevid: this.lastRevisionId};
  }
}
