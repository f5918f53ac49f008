import {keepPreviousData, skipToken, useQuery} from '@tanstack/react-query';
import {useEffect, useMemo, useState} from 'react';

import type {Namesake} from '../../../domain/estimate/regionName';
import type {BoundingBox, Coordinate} from '../../../domain/geo/types';
import {useServices} from '../../../providers/hooks';
import type {
  RegionEstimate,
  RegionEstimator,
} from '../../../services/estimate/types';
import {waitForDelay} from '../../../services/timing';

/** A change of the area within this time aborts the estimate before its first request. */
const DEBOUNCE_MS = 400;
const SLOW_ESTIMATE_MS = 15_000;

export interface AreaEstimate {
  status: 'idle' | 'loading' | 'slow' | 'failed' | 'done';
  /** Set in the status `done`. */
  result: RegionEstimate | undefined;
  /** While loading, this and `namesake` still belong to the previous area. */
  placePositions: readonly Coordinate[];
  namesake: Namesake | null;
  retry(): void;
}

/** Returns true once `key` has been the same, and not null, for `SLOW_ESTIMATE_MS`. */
function useIsSlow(key: string | null): boolean {
  const {clock} = useServices();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (key === null) {
      return undefined;
    }
    const cancelTimer = clock.startTimer(
      () => setIsSlow(true),
      SLOW_ESTIMATE_MS,
    );
    return () => {
      cancelTimer();
      setIsSlow(false);
    };
  }, [clock, key]);
  return isSlow;
}

/** A null `bbox` suspends the estimate. A new one aborts the requests for the previous one. */
export function useAreaEstimate(
  estimator: RegionEstimator,
  bbox: BoundingBox | null,
  lang: string,
): AreaEstimate {
  const {clock} = useServices();
  const surveyQuery = useQuery({
    queryKey: ['areaSurvey', bbox, lang],
    queryFn: bbox
      ? async ({signal}) => {
          await waitForDelay(clock, DEBOUNCE_MS, signal);
          return estimator.surveyArea(bbox, lang, signal);
        }
      : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const survey = surveyQuery.isPlaceholderData ? undefined : surveyQuery.data;
  const namesakeQuery = useQuery({
    queryKey: ['areaNamesake', bbox, lang],
    queryFn: survey
      ? ({signal}) => estimator.fetchNamesake(survey, signal)
      : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const estimateQuery = useQuery({
    queryKey: ['areaEstimate', bbox, lang],
    queryFn: survey
      ? ({signal}) => estimator.estimateRegion(survey, signal)
      : skipToken,
    gcTime: 0,
  });
  const placePositions = useMemo(
    () => surveyQuery.data?.hits.map(({item}) => item) ?? [],
    [surveyQuery.data],
  );

  const failedQuery = [surveyQuery, estimateQuery].find(
    query => query.isError && !query.isFetching,
  );
  // The name is part of what the user confirms, so the estimate waits for it.
  const isDone = estimateQuery.isSuccess && !namesakeQuery.isFetching;
  const isLoading = bbox !== null && !failedQuery && !isDone;
  const isSlow = useIsSlow(isLoading ? bbox.join() : null);

  function getStatus(): AreaEstimate['status'] {
    if (bbox === null) {
      return 'idle';
    }
    if (isLoading) {
      return isSlow ? 'slow' : 'loading';
    }
    return failedQuery ? 'failed' : 'done';
  }

  return {
    status: getStatus(),
    result: isDone ? estimateQuery.data : undefined,
    placePositions,
    namesake: namesakeQuery.data ?? null,
    retry: () => failedQuery?.refetch(),
  };
}
