import type {Region} from '../../domain/region/types';

type RegionAlert =
  'ready' | 'updated' | 'failed' | 'updateFailed' | 'dataMissing';

/** Returns the outcome that the change from `previous` to `region` represents, if any. */
export function getRegionAlert(
  previous: Region,
  region: Region,
): RegionAlert | null {
  const isUpdate = previous.job?.kind === 'update';
  if (region.failure !== null && previous.failure === null) {
    if (region.failure.cause === 'dataMissing') {
      return 'dataMissing';
    }
    return isUpdate ? 'updateFailed' : 'failed';
  }
  if (
    previous.job === null ||
    region.job !== null ||
    region.state !== 'ready'
  ) {
    return null;
  }
  if (!isUpdate) {
    return 'ready';
  }
  // A cancelled update also ends in `ready`, but keeps its date.
  return region.updatedAt === previous.updatedAt ? null : 'updated';
}
