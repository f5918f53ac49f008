import type {FailureCause} from '../../../domain/region/types';
import type {TilePackStatus} from '../../platform/tilePacks';
import {waitForDelay} from '../../timing';
import {fetchMapSource} from './fetchMapSource';
import type {JobContext} from './JobContext';
import {isDiskFullMessage, JobError} from './jobFailure';

const FIRST_POLL_DELAY_MS = 10;
const MAX_POLL_DELAY_MS = 500;
/** The engine has no failed state, so this much time without progress counts as a failure. */
const STALL_TIMEOUT_MS = 30_000;
/**
 * The timeout for an active pack whose provider still answers. The engine counts
 * responses in batches of 64, which take minutes on a slow connection, and a
 * pause discards the unfinished batch.
 */
const BATCH_TIMEOUT_MS = 300_000;

function getHttpStatus(errorMessage: string): number | null {
  const match = errorMessage.match(/status code (\d{3})/);
  return match && Number(match[1]);
}

function getStallCause(errorMessage: string | null): FailureCause {
  if (errorMessage === null) {
    return 'mapUnavailable';
  }
  if (isDiskFullMessage(errorMessage)) {
    return 'notEnoughSpace';
  }
  const status = getHttpStatus(errorMessage);
  if (status === null) {
    return 'connection';
  }
  return status === 404 || status >= 500 ? 'mapUnavailable' : 'mapRefused';
}

/** Unlike a connection error or a skipped file, these errors do not occur in a slow download. */
function isBlockingError(errorMessage: string): boolean {
  const status = getHttpStatus(errorMessage);
  return isDiskFullMessage(errorMessage) || (status !== null && status !== 404);
}

/** Resolves to the status once the pack completes or stalls. */
async function pollUntilSettled(
  context: JobContext,
  packId: string,
  hasBlockingError: () => boolean,
): Promise<TilePackStatus | null> {
  const {
    services: {tilePacks, clock},
    signal,
    reportProgress,
  } = context;
  let delayMs = FIRST_POLL_DELAY_MS;
  let lastCount = -1;
  // A sum of delays, not clock time, so that a suspended app does not count as stalled.
  let stalledMs = 0;
  let nextCheckMs = STALL_TIMEOUT_MS;
  for (;;) {
    await waitForDelay(clock, delayMs, signal);
    const status = await tilePacks.getStatus(packId);
    if (status === null || status.state === 'complete') {
      return status;
    }
    if (status.completedResourceCount === lastCount) {
      stalledMs += delayMs;
    } else {
      stalledMs = 0;
      nextCheckMs = STALL_TIMEOUT_MS;
      lastCount = status.completedResourceCount;
      await reportProgress({
        phase: 'map',
        completedCount: lastCount,
        totalCount: status.requiredResourceCount,
      });
    }
    if (stalledMs >= nextCheckMs) {
      if (
        status.state === 'inactive' ||
        hasBlockingError() ||
        stalledMs >= BATCH_TIMEOUT_MS
      ) {
        return status;
      }
      await fetchMapSource(context);
      nextCheckMs += STALL_TIMEOUT_MS;
    }
    delayMs = Math.min(MAX_POLL_DELAY_MS, delayMs * 2);
  }
}

/** Resolves when the running pack is complete; pauses it and rejects otherwise. */
export async function waitForTilePack(
  context: JobContext,
  packId: string,
): Promise<TilePackStatus> {
  const {tilePacks} = context.services;
  let errorMessage: string | null = null;
  let hasSkippedFile = false;
  const unsubscribe = tilePacks.subscribeToErrors((id, message) => {
    if (id === packId) {
      errorMessage = message;
      hasSkippedFile ||= getHttpStatus(message) === 404;
    }
  });
  try {
    const status = await pollUntilSettled(
      context,
      packId,
      () => errorMessage !== null && isBlockingError(errorMessage),
    );
    // After skipping a missing glyph range, the engine stops without reporting completion.
    const isFinished =
      status?.state === 'complete' ||
      (status?.state === 'inactive' && hasSkippedFile);
    if (!status || !isFinished) {
      throw new JobError(
        getStallCause(errorMessage),
        `Tile pack ${packId} stalled; last error: ${errorMessage}`,
      );
    }
    if (status.completedTileBytes === 0) {
      throw new JobError('mapUnavailable', `Tile pack ${packId} has no tiles`);
    }
    return status;
  } catch (error) {
    await tilePacks.pause(packId).catch(() => undefined);
    throw error;
  } finally {
    unsubscribe();
  }
}
