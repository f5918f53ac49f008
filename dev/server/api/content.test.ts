import {
  createDataset,
  startFakeServer,
  type FakeServer,
} from '../startFakeServer';
import {getApiUrl, queryApi, sendRequest} from '../testClient';

const dataset = createDataset({
  places: [
    {
      title: 'Old Bridge',
      lat: 48,
      lon: 11,
      langlinkscount: 2,
      photo: {author: 'A & B', license: 'CC BY 4.0'},
    },
    {title: 'Öld Town', lat: 10, lon: 10, langlinkscount: 9},
    {title: 'Old Song'},
    {title: 'The Bridge', redirectTo: 'Old Bridge'},
    {title: 'Puente Viejo', lang: 'es', enTitle: 'Old Bridge'},
    {
      title: '老桥',
      lang: 'zh',
      extract: '桥',
      variants: {'zh-hant': {title: '老橋', extract: '橋'}},
    },
  ],
});

let server: FakeServer;

beforeEach(async () => {
  server = await startFakeServer({dataset});
});

afterEach(() => server.close());

async function queryPage(query, lang?) {
  return (await queryApi(server, query, lang)).query.pages[0];
}

describe('search', () => {
  test.each([
    ['intitle:old', ['Öld Town', 'Old Bridge', 'Old Song']],
    ['intitle:ol* nearcoord:20100km,0,0', ['Öld Town', 'Old Bridge']],
    ['intitle:ol* intitle:bri*', ['Old Bridge']],
    ['intitle:old -town', ['Old Bridge', 'Old Song']],
    [
      'intitle:old boost-nearcoord:50km,48,11',
      ['Old Bridge', 'Öld Town', 'Old Song'],
    ],
    ['intitle:ol', []],
  ])('ranks the matches of %s', async (text, expectedTitles) => {
    const reply = await queryApi(
      server,
      `generator=search&gsrsearch=${encodeURIComponent(text)}`,
    );
    const pages = (reply.query?.pages ?? []).sort(
      (first, second) => first.index - second.index,
    );
    expect(pages.map(page => page.title)).toEqual(expectedTitles);
  });

  test('continues from an offset', async () => {
    const query = 'generator=search&gsrsearch=old&gsrlimit=2';
    const first = await queryApi(server, query);
    const page = await queryPage(
      `${query}&${new URLSearchParams(first.continue)}`,
    );
    expect(page).toMatchObject({title: 'Old Song', index: 3});
  });

  test('gsrsort=random varies between requests', async () => {
    const titles = new Set();
    for (let attempt = 0; attempt < 20; attempt++) {
      const page = await queryPage(
        'generator=search&gsrsearch=nearcoord:20100km,0,0&gsrsort=random&gsrlimit=1',
      );
      titles.add(page.title);
    }
    expect(titles).toEqual(new Set(['Old Bridge', 'Öld Town']));
  });

  test('prefix search also matches pages that are not places', async () => {
    const page = await queryPage(
      'generator=prefixsearch&gpssearch=old s&prop=coordinates',
    );
    expect(page).toEqual({pageid: 3, ns: 0, title: 'Old Song', index: 1});
  });
});

describe('languages', () => {
  test('linked articles share a Wikidata id', async () => {
    const english = await queryPage('pageids=1&prop=pageprops');
    const spanish = await queryPage('pageids=5&prop=pageprops', 'es');
    expect(english.pageprops.wikibase_item).toMatch(/^Q\d+$/);
    expect(spanish.pageprops).toEqual(english.pageprops);
  });

  test('langlinks gives the linked title', async () => {
    const page = await queryPage('pageids=1&prop=langlinks&lllang=es');
    expect(page.langlinks).toEqual([{lang: 'es', title: 'Puente Viejo'}]);
  });

  test('a page id is missing from another wiki', async () => {
    expect(await queryPage('pageids=1', 'es')).toEqual({
      pageid: 1,
      missing: true,
    });
  });

  test('variant converts the extract but not the title', async () => {
    const page = await queryPage(
      'pageids=6&prop=extracts|info&inprop=varianttitles&explaintext=1&variant=zh-hant',
      'zh',
    );
    expect(page).toMatchObject({
      title: '老桥',
      extract: '橋',
      varianttitles: {'zh-hant': '老橋'},
    });
  });

  test.each([
    ['fil', 404],
    ['pt-br', 404],
    ['zh-Hant', 404],
    ['zh-min-nan', 200],
    ['zh-classical', 200],
  ])('wiki %s answers with status %i', async (lang, expectedStatus) => {
    const {status} = await sendRequest(getApiUrl(server, 'pageids=1', lang));
    expect(status).toBe(expectedStatus);
  });
});

test('a followed redirect has the id of its target', async () => {
  expect(await queryPage('pageids=4&redirects=1')).toMatchObject({pageid: 1});
});

test('a Commons file is missing but carries its credit as HTML', async () => {
  const {pageimage} = await queryPage('pageids=1&prop=pageimages');
  const page = await queryPage(
    `titles=File:${pageimage}&prop=imageinfo&iiprop=extmetadata`,
  );
  expect(page.missing).toBe(true);
  expect(page.imageinfo[0].extmetadata).toMatchObject({
    Artist: {value: expect.stringContaining('>A &amp; B</a>')},
    LicenseUrl: {value: 'https://creativecommons.org/licenses/by/4.0'},
  });
});

describe('changes at run time', () => {
  test('an added article appears in geosearch', async () => {
    const {pageId} = server.addArticle({title: 'New Gate', lat: 1, lon: 1});
    expect(await queryPage('generator=geosearch&ggscoord=1|1')).toMatchObject({
      pageid: pageId,
    });
  });

  test('an edit raises lastrevid', async () => {
    const query = 'pageids=1&prop=info|description';
    const before = await queryPage(query);
    server.editArticle('en', 1, {description: 'Rebuilt'});
    const after = await queryPage(query);
    expect(after.description).toBe('Rebuilt');
    expect(after.lastrevid).toBeGreaterThan(before.lastrevid);
  });

  test('a deleted article is missing', async () => {
    server.deleteArticle('en', 1);
    expect(await queryPage('pageids=1')).toEqual({pageid: 1, missing: true});
  });

  test('editing an unknown article throws', () => {
    expect(() => server.editArticle('en', 99, {})).toThrow(
      'pageId 99 does not exist in wiki "en"',
    );
  });
});
