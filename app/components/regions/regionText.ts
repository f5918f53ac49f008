import {millisecondsInMinute} from 'date-fns/constants';
import type {TFunction} from 'i18next';

import {
  BYTES_PER_MEGABYTE,
  type Formatters,
} from '../../common/createFormatters';
import {getLanguage} from '../../domain/language';
import type {Region, RegionFailure, RegionJob} from '../../domain/region/types';
import {RegionRequestError} from '../../services/download/RegionRequestError';

type Translate = TFunction<'regions'>;

const NO_BREAK_SPACE = '\u00a0';

function joinFacts(facts: ReadonlyArray<string | null>): string {
  return facts.filter(fact => fact !== null).join(' · ');
}

export function describeMissingSpace(
  t: Translate,
  neededBytes: number,
): string {
  return t('notEnoughSpace', {
    megabytes: Math.ceil(neededBytes / BYTES_PER_MEGABYTE),
  });
}

/** `error` is the rejection of a request for a download. */
export function describeRequestError(t: Translate, error: unknown): string {
  const refusal = error instanceof RegionRequestError ? error.refusal : null;
  return refusal?.cause === 'notEnoughSpace'
    ? describeMissingSpace(t, refusal.neededBytes)
    : t('commandFailed');
}

export function describeContents(
  t: Translate,
  {formatSize, formatDate}: Formatters,
  region: Region,
): string {
  return joinFacts([
    t('card.placeCount', {count: region.placeCount}),
    formatSize(region.sizeBytes),
    getLanguage(region.lang).nativeName,
    formatDate(new Date(region.updatedAt)).replace(/ /g, NO_BREAK_SPACE),
  ]);
}

function describeCounts(t: Translate, job: RegionJob): string | null {
  if (job.totalCount !== null) {
    return t('job.counts', {
      completed: job.completedCount,
      total: job.totalCount,
    });
  }
  return job.phase === 'places' && job.completedCount > 0
    ? t('job.found', {found: job.completedCount})
    : null;
}

function describeTimeLeft(
  t: Translate,
  {formatDuration}: Formatters,
  timeLeftMs: number,
): string {
  return timeLeftMs < millisecondsInMinute
    ? t('job.almostDone')
    : t('job.timeLeft', {
        duration: formatDuration(timeLeftMs / millisecondsInMinute),
      });
}

export function describeProgress(
  t: Translate,
  formatters: Formatters,
  job: RegionJob,
): string {
  return joinFacts([
    t(`job.phases.${job.phase}`),
    describeCounts(t, job),
    job.timeLeftMs === null
      ? null
      : describeTimeLeft(t, formatters, job.timeLeftMs),
  ]);
}

function describeKeptData(t: Translate, region: Region): string | null {
  if (region.isUsableOffline) {
    return t('failure.placesKept', {count: region.placeCount});
  }
  return region.progress > 0 ? t('failure.progressKept') : null;
}

/** True if `region` lost some of its files and the rest still works. */
export function isPartlyDamaged({failure, isUsableOffline}: Region): boolean {
  return failure?.cause === 'dataMissing' && isUsableOffline;
}

function describeCause(
  t: Translate,
  region: Region,
  failure: RegionFailure,
): string {
  if (failure.cause === 'notEnoughSpace') {
    return describeMissingSpace(t, failure.neededBytes);
  }
  return isPartlyDamaged(region)
    ? t('failure.partlyMissing')
    : t(`failure.causes.${failure.cause}`);
}

export function describeFailure(
  t: Translate,
  region: Region,
  failure: RegionFailure,
): string {
  const cause = describeCause(t, region, failure);
  return joinFacts(
    region.state === 'ready'
      ? [t('failure.update'), cause]
      : [cause, describeKeptData(t, region)],
  );
}

export function getFailureHint(
  t: Translate,
  region: Region,
  {cause}: RegionFailure,
): string {
  return isPartlyDamaged(region)
    ? t('failure.partlyMissingHint')
    : t(`failure.hints.${cause}`);
}
