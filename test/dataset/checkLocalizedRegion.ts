import type {FakeServer} from '../../dev/server/startFakeServer';
import {checkUpdateRequests} from './checkRequests';
import {downloadDataset, getExpectedArticles} from './downloadDataset';
import type {Report} from './report';

/** Checks a download in `lang` against the dataset's own language links. */
export async function checkLocalizedRegion(
  server: FakeServer,
  lang: string,
  report: Report,
): Promise<void> {
  const download = await downloadDataset(server, lang);
  const {places, region, fake} = download;
  fake.kill();
  const getTitles = (wiki: string) =>
    new Set(
      places.filter(place => place.lang === wiki).map(({title}) => title),
    );
  const [localTitles, englishTitles] = [getTitles(lang), getTitles('en')];
  const linkedTitles = new Set(
    server.dataset.places
      .filter(article => article.lang === lang)
      .filter(article => localTitles.has(article.title))
      .map(article => article.enTitle),
  );

  report.check(
    `${lang}: the region is ${region.state}, with ${localTitles.size} articles in ${lang} and ${englishTitles.size} labelled as English`,
    region.state === 'ready' && localTitles.size > 0,
  );
  report.checkNone(
    `${lang}: every article in ${lang} is stored`,
    getExpectedArticles(server, lang)
      .map(({title}) => title)
      .filter(title => !localTitles.has(title)),
  );
  report.checkNone(
    `${lang}: every other place is stored in English`,
    getExpectedArticles(server, 'en')
      .map(({title}) => title)
      .filter(title => !englishTitles.has(title) && !linkedTitles.has(title)),
  );
  report.checkNone(
    `${lang}: no linked place is stored twice`,
    [...englishTitles].filter(title => linkedTitles.has(title)),
  );
  checkUpdateRequests(download, report);
}
