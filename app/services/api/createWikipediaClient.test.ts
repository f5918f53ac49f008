import {
  AREA,
  CENTER,
  createPlaceInputs,
  startApi,
} from '../../../test/api/startApi';
import {getPhotoKey} from '../photos/getPhotoKey';

const createHit = (pageId: number, lang = 'en') => ({pageId, lang, ...CENTER});
const createHits = (count: number) =>
  Array.from({length: count}, (_, index) => createHit(index + 1));

describe('searchArea', () => {
  test.each([
    [489, false],
    [490, true],
    [600, true],
  ])('with %d places reports isTruncated %s', async (count, isTruncated) => {
    const {wikipedia, options} = await startApi(createPlaceInputs(count));
    const result = await wikipedia.searchArea(AREA, 'en', 'distance', options);
    expect(result.isTruncated).toBe(isTruncated);
  });

  test('accepts an unwrapped longitude and a fractional radius', async () => {
    const {wikipedia, options} = await startApi([{}]);
    const area = {center: {...CENTER, lon: CENTER.lon + 360}, radiusM: 2.5};
    const {hits} = await wikipedia.searchArea(area, 'en', 'distance', options);
    expect(hits).toEqual([createHit(1)]);
  });
});

describe('fetchPlaces', () => {
  test('converts an article to a Place', async () => {
    const {wikipedia, options} = await startApi([
      {
        title: 'Old Church',
        extract: 'A summary.',
        description: 'Gothic church',
        wikidataId: 'Q7',
        photo: true,
      },
    ]);
    const [place] = await wikipedia.fetchPlaces([createHit(1)], options);
    expect(place).toMatchObject({
      ...createHit(1),
      title: 'Old Church',
      summary: 'A summary.',
      description: 'Gothic church',
      wikidataId: 'Q7',
      category: 'religion',
      thumbUrl: expect.stringContaining('330px-'),
      photoKey: getPhotoKey(place.thumbUrl!),
      photoFileName: 'Photo_en_1.jpg',
      fetchedAt: '2027-01-11T08:00:00.000Z',
    });
  });

  test('fetches 20 summaries per request', async () => {
    const {server, wikipedia, options} = await startApi(
      createPlaceInputs(41, {extract: 'Text.'}),
    );
    const places = await wikipedia.fetchPlaces(createHits(41), options);
    expect(places.map(({summary}) => summary)).toEqual(Array(41).fill('Text.'));
    expect(server.requests).toHaveLength(3);
  });

  test('merges the properties that arrive in a continuation', async () => {
    const {server, wikipedia, options, failRequests} = await startApi();
    const page = {pageid: 1, title: 'Old Bridge'};
    const replies = [
      {
        continue: {excontinue: 1, continue: '||'},
        query: {pages: [{...page, description: 'Bridge'}]},
      },
      {batchcomplete: true, query: {pages: [{...page, extract: 'Text.'}]}},
    ];
    failRequests(
      ...replies.map(reply => ({
        type: 'response' as const,
        body: JSON.stringify(reply),
      })),
    );
    const places = await wikipedia.fetchPlaces([createHit(1)], options);
    expect(places).toMatchObject([{description: 'Bridge', summary: 'Text.'}]);
    expect(server.requests[1].params).toMatchObject({
      excontinue: '1',
      continue: '||',
    });
  });

  test('leaves out a deleted article', async () => {
    const {wikipedia, options} = await startApi([{}]);
    const places = await wikipedia.fetchPlaces(createHits(2), options);
    expect(places).toMatchObject([{pageId: 1}]);
  });

  test('returns the target of a redirect', async () => {
    const {wikipedia, options} = await startApi([
      {title: 'The Old Bridge', redirectTo: 'Old Bridge'},
      {title: 'Old Bridge'},
    ]);
    const places = await wikipedia.fetchPlaces([createHit(1)], options);
    expect(places).toMatchObject([{pageId: 2, title: 'Old Bridge'}]);
  });

  test('converts the title and summary to the script variant', async () => {
    const {wikipedia, options} = await startApi([
      {
        lang: 'zh',
        title: '万神庙',
        extract: '罗马',
        variants: {'zh-hant': {title: '萬神廟', extract: '羅馬'}},
      },
    ]);
    const hit = createHit(1, 'zh-hant');
    expect(await wikipedia.fetchPlaces([hit], options)).toMatchObject([
      {lang: 'zh-hant', title: '萬神廟', summary: '羅馬'},
    ]);
  });
});

test('fetchRevisions reports edits and leaves out deletions', async () => {
  const {server, wikipedia, options} = await startApi(createPlaceInputs(3));
  const before = await wikipedia.fetchRevisions(createHits(3), options);
  server.editArticle('en', 2, {extract: 'New text.'});
  server.deleteArticle('en', 3);
  const after = await wikipedia.fetchRevisions(createHits(3), options);
  expect([...after.keys()]).toEqual(['en:1', 'en:2']);
  expect(after.get('en:1')).toBe(before.get('en:1'));
  expect(after.get('en:2')).not.toBe(before.get('en:2'));
});

describe('fetchPhotoDetails', () => {
  test('returns the credit as plain text, and the zoom image', async () => {
    const {wikipedia, options} = await startApi([
      {photo: {author: 'Author A & Author B', license: 'CC BY 4.0'}},
    ]);
    const fileNames = ['Photo_en_1.jpg', 'Deleted.jpg'];
    const details = await wikipedia.fetchPhotoDetails(fileNames, 'en', options);
    expect(Object.fromEntries(details)).toMatchObject({
      'Photo_en_1.jpg': {
        imageUrl: expect.stringContaining('Photo_en_1.jpg'),
        photoCredit: {author: 'Author A & Author B', licenseName: 'CC BY 4.0'},
      },
    });
    expect(details.size).toBe(1);
  });

  test('fetches 50 credits per request', async () => {
    const {server, wikipedia, options} = await startApi(
      createPlaceInputs(51, {photo: true}),
    );
    const fileNames = createHits(51).map(hit => `Photo_en_${hit.pageId}.jpg`);
    const details = await wikipedia.fetchPhotoDetails(fileNames, 'en', options);
    expect(details.size).toBe(51);
    expect(server.requests).toHaveLength(2);
  });

  test('keeps the URL under 8,000 bytes for long file names', async () => {
    const {server, wikipedia, options} = await startApi();
    const fileNames = createHits(50).map(
      ({pageId}) => `${'Собор_'.repeat(12)}${pageId}.jpg`,
    );
    await wikipedia.fetchPhotoDetails(fileNames, 'en', options);
    const urlLengths = server.requests.map(({url}) => url.length);
    expect(Math.max(...urlLengths)).toBeLessThan(8000);
  });
});
