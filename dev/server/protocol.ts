// This file imports nothing from Node, so that browser code can use it.
import type {DatasetInfo} from './dataset/types';

export const SERVER_MODES = [
  'normal',
  'delayed',
  'failing',
  'rateLimited',
  'unresponsive',
] as const;

/** Applies to the API and to thumbnails. The map provider is unaffected. */
export type ServerMode = (typeof SERVER_MODES)[number];

/** The TileJSON document counts as `style`. */
export type RequestKind = 'api' | 'thumbnail' | 'tile' | 'style' | 'glyph';

export interface LoggedRequest {
  kind: RequestKind;
  url: string;
  /** The wiki, for an API request. */
  lang?: string;
  params: Record<string, string>;
  userAgent?: string;
  /** The header that a browser sends because it cannot set `User-Agent`. */
  apiUserAgent?: string;
  /** Absent until the response headers are sent. */
  status?: number;
}

/**
 * The control endpoint:
 * - `GET /control` returns a `ControlState`.
 * - `PUT /control/mode` takes `{"mode": ServerMode}` and returns the new state.
 * - `GET /control/requests` returns the `LoggedRequest[]`; `DELETE` clears it.
 */
export interface ControlState {
  mode: ServerMode;
  wikipediaApiUrl: string;
  mapStyleUrl: string;
  dataset: DatasetInfo;
}
