import type {Article, Position} from '../server/dataset/types';
import type {Illustration} from './art/drawIllustration';

export type SampleText = Pick<Article, 'title' | 'description' | 'extract'>;

/** The text is model-written and is not Wikipedia's. */
export interface SamplePlace {
  en?: SampleText;
  es?: SampleText;
  position: Position;
  /** GeoData type. Default: `landmark`. */
  type?: string;
  /** A model-made estimate of the number of other language editions. */
  languageCount: number;
  illustration?: Illustration;
}
