import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {createSampleDataset} from '../sample/createSampleDataset';
import {ArticleStore} from './dataset/ArticleStore';
import {loadDataset} from './dataset/loadDataset';
import type {Dataset} from './dataset/types';
import type {Interceptor} from './http/faults';
import {handleRequest} from './http/handleRequest';
import {createTextReply} from './http/reply';
import {sendReply} from './http/sendReply';
import type {ServerState} from './http/ServerState';
import type {LoggedRequest, ServerMode} from './protocol';

export {createDataset, type PlaceInput} from './dataset/createDataset';
export type {Article, Dataset} from './dataset/types';
export type {Fault, Interceptor} from './http/faults';
export type {LoggedRequest, ServerMode} from './protocol';

const HOST = '127.0.0.1';

export interface FakeServerOptions {
  /** Used if `dataset` is absent. Default: the sample dataset. */
  datasetDirectory?: string;
  dataset?: Dataset;
  /** Default: a free port. */
  port?: number;
}

export interface FakeServer extends Pick<
  ArticleStore,
  'addArticle' | 'editArticle' | 'deleteArticle'
> {
  readonly url: string;
  /** Contains the placeholder `{lang}`. */
  readonly wikipediaApiUrl: string;
  readonly mapStyleUrl: string;
  /** The dataset at start-up, without later article changes. */
  readonly dataset: Dataset;
  /** In order of arrival. Control and preflight requests are not logged. */
  readonly requests: readonly LoggedRequest[];
  clearRequests(): void;
  setMode(mode: ServerMode): void;
  /** Replaces the interceptor; undefined removes it. */
  setInterceptor(interceptor: Interceptor | undefined): void;
  /** Also ends the connections that are still open. */
  close(): Promise<void>;
}

function selectDataset({
  dataset,
  datasetDirectory,
}: FakeServerOptions): Dataset {
  return (
    dataset ??
    (datasetDirectory ? loadDataset(datasetDirectory) : createSampleDataset())
  );
}

/** Serves the MediaWiki API, thumbnails and a vector map on loopback. */
export async function startFakeServer(
  options: FakeServerOptions = {},
): Promise<FakeServer> {
  const dataset = selectDataset(options);
  const store = new ArticleStore(dataset);
  // Idle connections stay open, so that no client races with their closing.
  const server = createServer({keepAliveTimeout: 0});
  await once(server.listen(options.port ?? 0, HOST), 'listening');

  const url = `http://${HOST}:${(server.address() as AddressInfo).port}`;
  const urls = {
    url,
    wikipediaApiUrl: `${url}/{lang}/w/api.php`,
    mapStyleUrl: `${url}/map/style.json`,
  };
  const state: ServerState = {
    ...urls,
    dataset,
    store,
    requests: [],
    mode: 'normal',
    randomSeed: 0,
  };
  server.on('request', (request, response) => {
    handleRequest(request, response, state).catch(error =>
      sendReply(response, createTextReply(500, String(error))),
    );
  });

  return {
    ...urls,
    dataset,
    requests: state.requests,
    addArticle: store.addArticle.bind(store),
    editArticle: store.editArticle.bind(store),
    deleteArticle: store.deleteArticle.bind(store),
    clearRequests() {
      state.requests.length = 0;
    },
    setMode(mode) {
      state.mode = mode;
    },
    setInterceptor(interceptor) {
      state.interceptor = interceptor;
    },
    close: () =>
      new Promise(resolve => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}
