/** An error or a warning in the form that MediaWiki reports it. */
export interface ApiMessage {
  code: string;
  text: string;
  data?: Record<string, unknown>;
  /** Path of the reporting module, such as `main` or `query+geosearch`. */
  module: string;
}

export class ApiError extends Error {
  readonly apiMessage: ApiMessage;

  constructor(apiMessage: ApiMessage) {
    super(apiMessage.text);
    this.apiMessage = apiMessage;
  }
}

export function createLagError(lagSeconds: number): ApiError {
  return new ApiError({
    code: 'maxlag',
    text: `Waiting for a database server: ${lagSeconds} second lagged.`,
    data: {host: '', lag: lagSeconds, type: 'db'},
    module: 'main',
  });
}
