import {getDistanceM} from '../geo/sphere';
import type {Circle, Coordinate} from '../geo/types';
import {assignWeight, type Weighted} from './sampling';

/** A circle, and every article in it. */
interface Census<Hit> {
  circle: Circle;
  hits: readonly Hit[];
}

/**
 * Extends `census` to a larger area of which only `sample` is known. The share
 * of the census that the sample holds gives the weight of its other hits.
 */
export function extendCensus<Hit extends Coordinate>(
  {circle, hits}: Census<Hit>,
  sample: readonly Hit[],
): Array<Weighted<Hit>> {
  const outerHits = sample.filter(
    hit => getDistanceM(circle.center, hit) > circle.radiusM,
  );
  const recapturedCount = Math.max(1, sample.length - outerHits.length);
  return [
    ...assignWeight(hits, 1),
    ...assignWeight(outerHits, Math.max(1, hits.length / recapturedCount)),
  ];
}
