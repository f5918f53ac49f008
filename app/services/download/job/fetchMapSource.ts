import {isRequestError} from '../../api/RequestError';
import type {MapSource} from '../../mapSource/types';
import type {JobContext} from './JobContext';
import {getFailureCause, JobError} from './jobFailure';

/** Also serves as a check that the provider answers, and not a captive portal. */
export async function fetchMapSource({
  mapSource,
  signal,
}: JobContext): Promise<MapSource> {
  try {
    return await mapSource.fetchSource(signal);
  } catch (error) {
    if (isRequestError(error, 'refused', 'rateLimited')) {
      throw new JobError('mapRefused', error.message);
    }
    const cause = getFailureCause(error);
    throw cause === 'connection' || cause === 'notEnoughSpace'
      ? error
      : new JobError('mapUnavailable', String(error));
  }
}
