import {
  createDataset,
  startFakeServer,
} from '../../../dev/server/startFakeServer';
import {
  compareEstimate,
  MAX_SIZE_ERROR,
} from '../../../test/dataset/checkEstimate';
import {startFakes} from '../../../test/support/startFakes';
import {getCircleBoundingBox} from '../../domain/geo/boundingBox';
import {createSeededRandom} from '../../domain/random';
import {createRuntime} from '../createRuntime';
import {createRegionEstimator} from './createRegionEstimator';

let server;

afterEach(() => server.close());

async function startEstimator(dataset?) {
  server = await startFakeServer({dataset});
  const {services} = startFakes({server});
  const estimator = createRegionEstimator(createRuntime(services));
  async function estimateArea(bbox = server.dataset.boundingBox, signal?) {
    const survey = await estimator.surveyArea(bbox, 'en', signal);
    return estimator.estimateRegion(survey, signal);
  }
  return {estimateArea, config: services.config};
}

function createDenseDataset(placeCount) {
  const getRandom = createSeededRandom(1);
  return createDataset({
    places: Array.from({length: placeCount}, (_, index) => ({
      title: `Place ${index}`,
      lat: 45 + 0.08 * getRandom(),
      lon: 9 + 0.08 * getRandom(),
      langlinkscount: Math.floor(100 * getRandom()),
    })),
  });
}

describe('on the sample dataset', () => {
  test.each([
    ['en', 0],
    ['es', 0],
    ['en', 500],
    ['en', 8000],
  ])(
    'in %s with radiusM %d (0: the whole box) the size is within 35%%',
    async (lang, radiusM) => {
      server = await startFakeServer();
      const {boundingBox, startPosition: center} = server.dataset;
      const bbox = radiusM
        ? getCircleBoundingBox({center, radiusM})
        : boundingBox;
      const {sizeError} = await compareEstimate(server, bbox, lang);
      expect(sizeError).toBeLessThanOrEqual(MAX_SIZE_ERROR);
    },
  );

  test('a place with articles in two languages counts once', async () => {
    server = await startFakeServer();
    const {boundingBox} = server.dataset;
    const {estimate, region} = await compareEstimate(server, boundingBox, 'es');
    expect(estimate.placeCount).toBeCloseTo(region.placeCount, -1);
  });

  test('every request carries our User-Agent', async () => {
    const {estimateArea, config} = await startEstimator();
    await estimateArea();
    const userAgents = new Set(server.requests.map(({userAgent}) => userAgent));
    expect([...userAgents]).toEqual([config.userAgent]);
  });

  test('a repeated estimate fetches no tile and no photo again', async () => {
    const {estimateArea} = await startEstimator();
    await estimateArea();
    server.clearRequests();
    await estimateArea();
    expect(server.requests.filter(({kind}) => kind !== 'api')).toEqual([]);
  });

  test('a missing thumbnail does not fail the estimate', async () => {
    const {estimateArea} = await startEstimator();
    server.setInterceptor(({kind}) =>
      kind === 'thumbnail' ? {type: 'status', status: 404} : undefined,
    );
    expect((await estimateArea()).sizeBytes).toBeGreaterThan(0);
  });

  test('an error from the map provider fails the estimate', async () => {
    const {estimateArea} = await startEstimator();
    server.setInterceptor(({kind}) =>
      kind === 'tile' ? {type: 'status', status: 410} : undefined,
    );
    await expect(estimateArea()).rejects.toMatchObject({kind: 'notFound'});
  });

  test('an abort stops the estimate at the request in flight', async () => {
    const {estimateArea} = await startEstimator();
    const controller = new AbortController();
    server.setInterceptor(() => controller.abort());
    await expect(estimateArea(undefined, controller.signal)).rejects.toThrow(
      'aborted',
    );
    expect(server.requests).toHaveLength(1);
  });
});

test('two geosearches estimate 3,000 places within 20%', async () => {
  const {estimateArea} = await startEstimator(createDenseDataset(3000));
  const {placeCount} = await estimateArea([9, 45, 9.08, 45.08]);
  const geosearches = server.requests.filter(
    ({params}) => params.list === 'geosearch',
  );
  expect(geosearches).toHaveLength(2);
  expect(Math.abs(placeCount / 3000 - 1)).toBeLessThan(0.2);
});

test('an area without places has only the size of its map', async () => {
  const {estimateArea} = await startEstimator();
  const {placeCount, sizeBytes} = await estimateArea([
    179.99, -17, -179.99, -16.98,
  ]);
  expect(placeCount).toBe(0);
  expect(sizeBytes).toBeGreaterThan(0);
});
