import type {Article, FakeServer} from '../../dev/server/startFakeServer';
import {
  checkDownloadRequests,
  checkUpdateRequests,
  countRequests,
} from './checkRequests';
import {checkSearch} from './checkSearch';
import {
  downloadDataset,
  getExpectedArticles,
  type DownloadedDataset,
} from './downloadDataset';
import type {Report} from './report';

async function checkContents(
  {places, runtime, fake}: DownloadedDataset,
  articles: readonly Article[],
  report: Report,
): Promise<void> {
  const placesById = new Map(places.map(place => [place.pageId, place]));
  const wrongSummaries: string[] = [];
  const missingPhotos: string[] = [];
  for (const {pageId, title, extract = '', photoFile} of articles) {
    const place = placesById.get(pageId);
    if (place?.summary !== extract.trim()) {
      wrongSummaries.push(title);
    }
    const uri = place && (await runtime.photos.loadThumbnail(place));
    const hasPhoto = uri && fake.disk.readUri(uri) && place.photoCredit;
    if (photoFile !== undefined && !hasPhoto) {
      missingPhotos.push(title);
    }
  }
  const photoCount = articles.filter(({photoFile}) => photoFile).length;
  report.checkNone('every summary is readable offline', wrongSummaries);
  report.checkNone(
    `all ${photoCount} photos and their credits are available offline`,
    missingPhotos,
  );
}

/** Resolves to the summary line. */
export async function checkEnglishRegion(
  server: FakeServer,
  report: Report,
): Promise<string> {
  const articles = getExpectedArticles(server, 'en');
  const download = await downloadDataset(server, 'en');
  const {region, runtime, fake, places, downloadRequests} = download;
  report.check(
    `the region is ${region.state} after a restart in airplane mode, with ${region.placeCount} places in ${(region.sizeBytes / 1e6).toFixed(1)} MB`,
    region.state === 'ready' &&
      region.failure === null &&
      region.placeCount === articles.length,
  );
  const pack = await fake.services.tilePacks.getStatus(region.tilePackId ?? '');
  report.check(
    `the tile pack holds ${pack?.completedTileCount} tiles`,
    pack?.state === 'complete' && pack.completedTileBytes > 0,
  );
  await checkContents(download, articles, report);
  checkDownloadRequests(download, report);
  checkUpdateRequests(download, report);
  await checkSearch(runtime.storedPlaces, report);
  fake.kill();

  const storedIds = new Set(places.map(({pageId}) => pageId));
  const storedCount = articles.filter(({pageId}) =>
    storedIds.has(pageId),
  ).length;
  const requestCount = countRequests(downloadRequests, 'api');
  return `stored ${storedCount} of ${articles.length} places in ${requestCount} API requests`;
}
