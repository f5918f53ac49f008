import type {ArticleStore} from '../dataset/ArticleStore';
import type {Dataset} from '../dataset/types';
import type {LoggedRequest, ServerMode} from '../protocol';
import type {Interceptor} from './faults';

export interface ServerState {
  readonly url: string;
  readonly wikipediaApiUrl: string;
  readonly mapStyleUrl: string;
  readonly dataset: Dataset;
  readonly store: ArticleStore;
  readonly requests: LoggedRequest[];
  mode: ServerMode;
  interceptor?: Interceptor;
  randomSeed: number;
}
