import type {LoggedRequest} from '../../dev/server/startFakeServer';
import type {DownloadedDataset} from './downloadDataset';
import type {Report} from './report';

export function countRequests(
  requests: readonly LoggedRequest[],
  kind: LoggedRequest['kind'],
): number {
  return requests.filter(request => request.kind === kind).length;
}

export function checkDownloadRequests(
  {downloadRequests, places}: DownloadedDataset,
  report: Report,
): void {
  const creditCount = downloadRequests.filter(({params}) =>
    params.prop?.includes('imageinfo'),
  ).length;
  const textCount = countRequests(downloadRequests, 'api') - creditCount;
  const maxTextCount = Math.floor(1.5 * Math.ceil(places.length / 20));
  report.check(
    `enumeration and summaries take ${textCount} requests, at most ${maxTextCount}`,
    textCount <= maxTextCount,
  );
  const fileNames = new Set(places.flatMap(place => place.photoFileName ?? []));
  const maxCreditCount = Math.ceil(fileNames.size / 50);
  report.check(
    `photo credits take ${creditCount} requests, at most ${maxCreditCount}`,
    creditCount <= maxCreditCount,
  );
}

export function checkUpdateRequests(
  {region, downloadRequests, updateRequests}: DownloadedDataset,
  report: Report,
): void {
  const downloadCount = countRequests(downloadRequests, 'api');
  const updateCount = countRequests(updateRequests, 'api');
  const thumbnailCount = countRequests(updateRequests, 'thumbnail');
  report.check(
    `${region.lang}: an update takes ${updateCount} API requests, at most 60% of ${downloadCount}, and ${thumbnailCount} thumbnails`,
    updateCount <= 0.6 * downloadCount && thumbnailCount === 0,
  );
}
