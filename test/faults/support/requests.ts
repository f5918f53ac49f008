import type {
  FakeServer,
  Fault,
  LoggedRequest,
} from '../../../dev/server/startFakeServer';

export type RequestMatcher = (request: LoggedRequest) => boolean;

export const isSearch: RequestMatcher = ({params}) =>
  params.list === 'geosearch';
export const isSummary: RequestMatcher = ({params}) =>
  params.prop?.includes('extracts') ?? false;
export const isCredit: RequestMatcher = ({params}) =>
  params.prop === 'imageinfo';
export const isApi: RequestMatcher = ({kind}) => kind === 'api';
export const isThumbnail: RequestMatcher = ({kind}) => kind === 'thumbnail';
export const isTile: RequestMatcher = ({kind}) => kind === 'tile';

export function isPhotoOf(pageId: number): RequestMatcher {
  return request =>
    isThumbnail(request) && request.url.includes(`_${pageId}.jpg`);
}

export function countRequests(
  server: FakeServer,
  isMatch: RequestMatcher,
): number {
  return server.requests.filter(isMatch).length;
}

/** Answers the first `faultCount` matching requests with `fault`. */
export function injectFault(
  server: FakeServer,
  isMatch: RequestMatcher,
  fault: Fault,
  faultCount = Infinity,
): void {
  let matchCount = 0;
  server.setInterceptor(request =>
    isMatch(request) && ++matchCount <= faultCount ? fault : undefined,
  );
}

/**
 * Gives `fault` to the matching request after `passCount` of them, and answers
 * all others. Resolves when that request arrives.
 */
export function holdRequest(
  server: FakeServer,
  isMatch: RequestMatcher,
  passCount = 0,
  fault: Fault = {type: 'noResponse'},
): Promise<void> {
  let matchCount = 0;
  return new Promise(resolve =>
    server.setInterceptor(request => {
      if (isMatch(request) && matchCount++ === passCount) {
        resolve();
        return fault;
      }
      return undefined;
    }),
  );
}
