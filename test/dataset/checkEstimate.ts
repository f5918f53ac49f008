import type {BoundingBox} from '../../app/domain/geo/types';
import {
  getBoundingBoxCenter,
  getCircleBoundingBox,
} from '../../app/domain/geo/boundingBox';
import type {Region} from '../../app/domain/region/types';
import {createRuntime} from '../../app/services/createRuntime';
import {createRegionEstimator} from '../../app/services/estimate/createRegionEstimator';
import type {RegionEstimate} from '../../app/services/estimate/types';
import {createFakeServices} from '../../dev/fakes/createFakeServices';
import type {FakeServer} from '../../dev/server/startFakeServer';
import type {Report} from './report';

export const MAX_SIZE_ERROR = 0.35;
const CENTRE_RADIUS_M = 2500;

interface EstimateComparison {
  estimate: RegionEstimate;
  region: Region;
  /** Relative to the downloaded size. */
  sizeError: number;
}

/** Estimates `bbox` on an empty phone, and then downloads it. */
export async function compareEstimate(
  server: FakeServer,
  bbox: BoundingBox,
  lang: string,
): Promise<EstimateComparison> {
  const fake = createFakeServices({server});
  try {
    const runtime = createRuntime(fake.services);
    const estimator = createRegionEstimator(runtime);
    const survey = await estimator.surveyArea(bbox, lang);
    const estimate = await estimator.estimateRegion(survey);
    const {regions} = runtime;
    await regions.start();
    await regions.download({name: 'Area', bbox, lang, allowsCellular: true});
    await regions.waitUntilIdle();
    const [region] = regions.getRegions();
    const sizeError = Math.abs(estimate.sizeBytes / region.sizeBytes - 1);
    return {estimate, region, sizeError};
  } finally {
    fake.kill();
  }
}

/** Checks the estimate for the dataset's whole box and for its central 5 × 5 km. */
export async function checkEstimate(
  server: FakeServer,
  report: Report,
): Promise<void> {
  const whole = server.dataset.boundingBox;
  const centre = getCircleBoundingBox({
    center: getBoundingBoxCenter(whole),
    radiusM: CENTRE_RADIUS_M,
  });
  for (const [label, bbox] of Object.entries({whole, centre})) {
    const {estimate, region, sizeError} = await compareEstimate(
      server,
      bbox,
      'en',
    );
    report.check(
      `estimate, ${label}: ${estimate.sizeBytes} for ${region.sizeBytes} bytes (${Math.round(sizeError * 100)}% off), ${estimate.placeCount} for ${region.placeCount} places`,
      region.state === 'ready' && sizeError <= MAX_SIZE_ERROR,
    );
  }
}
