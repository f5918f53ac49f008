import {getNeededBytes, RESERVED_BYTES} from '../../../domain/region/limits';
import type {
  FailureCause,
  Region,
  RegionFailure,
} from '../../../domain/region/types';
import {RequestError, type RequestErrorKind} from '../../api/RequestError';
import type {Device} from '../../platform/device';

/** The wording of Android, iOS and the map engine's database. */
const DISK_FULL_PATTERN =
  /ENOSPC|no space left|enough space|out of space|disk is full/i;

const CAUSE_BY_ERROR_KIND: Record<RequestErrorKind, FailureCause> = {
  offline: 'connection',
  unreachable: 'connection',
  timeout: 'connection',
  invalidReply: 'connection',
  rateLimited: 'wikipedia',
  replicationLag: 'wikipedia',
  server: 'wikipedia',
  refused: 'wikipedia',
  notFound: 'wikipedia',
  invalidRequest: 'wikipedia',
  diskFull: 'notEnoughSpace',
};

/** Ends a job with a cause that only the failing step knows. */
export class JobError extends Error {
  readonly failureCause: FailureCause;

  constructor(failureCause: FailureCause, message: string) {
    super(message);
    this.name = 'JobError';
    this.failureCause = failureCause;
  }
}

export function isDiskFullMessage(message: string): boolean {
  return DISK_FULL_PATTERN.test(message);
}

export function getFailureCause(error: unknown): FailureCause {
  if (error instanceof JobError) {
    return error.failureCause;
  }
  if (error instanceof RequestError) {
    return CAUSE_BY_ERROR_KIND[error.kind];
  }
  return isDiskFullMessage(String(error)) ? 'notEnoughSpace' : 'unknown';
}

export async function isDiskNearlyFull(device: Device): Promise<boolean> {
  const freeBytes = await device.getFreeBytes().catch(() => null);
  return freeBytes !== null && freeBytes < RESERVED_BYTES;
}

/** A full disk overrides other causes, because it also shows as truncated replies and stalled tiles. */
export async function getJobFailure(
  device: Device,
  {job, progress}: Region,
  error: unknown,
): Promise<RegionFailure> {
  const cause = (await isDiskNearlyFull(device))
    ? 'notEnoughSpace'
    : getFailureCause(error);
  if (cause !== 'notEnoughSpace') {
    return {cause};
  }
  const remainingBytes = (job?.estimatedBytes ?? 0) * (1 - progress);
  return {cause, neededBytes: getNeededBytes(remainingBytes)};
}
