import type {Namesake} from '../../domain/estimate/regionName';
import type {Weighted} from '../../domain/estimate/sampling';
import type {BoundingBox, Coordinate} from '../../domain/geo/types';
import type {GeoHit} from '../api/wikipedia/types';

/** A sample of the articles in a box. */
export interface AreaSurvey {
  bbox: BoundingBox;
  lang: string;
  /** Inside `bbox`, from each wiki that a download searches. */
  hits: ReadonlyArray<Weighted<GeoHit>>;
  /** The few hits that Wikipedia ranks highest. */
  topHits: readonly GeoHit[];
}

export interface RegionEstimate {
  placeCount: number;
  /** Predicts the region's `sizeBytes`. */
  sizeBytes: number;
}

/** Methods reject with RequestError, or with AbortError once `signal` aborts. */
export interface RegionEstimator {
  surveyArea(
    bbox: BoundingBox,
    lang: string,
    signal?: AbortSignal,
  ): Promise<AreaSurvey>;
  estimateRegion(
    survey: AreaSurvey,
    signal?: AbortSignal,
  ): Promise<RegionEstimate>;
  /** Resolves to null if the area has no places. */
  fetchNamesake(
    survey: AreaSurvey,
    signal?: AbortSignal,
  ): Promise<Namesake | null>;
  /** Resolves to the area that a visitor of `city` needs. */
  fetchCityArea(city: Coordinate, signal?: AbortSignal): Promise<BoundingBox>;
}
