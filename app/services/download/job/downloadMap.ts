import {isRequestError} from '../../api/RequestError';
import type {MapSource} from '../../mapSource/types';
import {throwIfAborted} from '../../timing';
import {getUsablePackStatus} from '../measureStorage';
import type {JobContext} from './JobContext';
import {getFailureCause, JobError} from './jobFailure';
import {waitForTilePack} from './waitForTilePack';

/** The highest zoom of the OpenMapTiles schema; the map magnifies these tiles. */
export const MAX_PACK_ZOOM = 14;

async function fetchMapSource({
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

/**
 * The map engine reuses any stored TileJSON, so a new pack gets the template of
 * the packs that exist. Packs without tiles and the ambient cache can hold a
 * stale TileJSON or an error page, so they are removed first.
 */
async function prepareTileTemplate(
  {registry, services: {tilePacks}}: JobContext,
  source: MapSource,
): Promise<string> {
  let storedTemplate: string | null = null;
  for (const {tilePackId, tileTemplate} of registry.getRegions()) {
    if (await getUsablePackStatus(tilePacks, tilePackId)) {
      storedTemplate ??= tileTemplate;
    } else if (tilePackId !== null) {
      await tilePacks.remove(tilePackId);
    }
  }
  await tilePacks.clearAmbientCache();
  return storedTemplate ?? source.tileTemplate;
}

async function createTilePack(context: JobContext): Promise<string> {
  const {region, registry, services, signal} = context;
  const source = await fetchMapSource(context);
  const tileTemplate = await prepareTileTemplate(context, source);
  throwIfAborted(signal);
  const {id: tilePackId} = await services.tilePacks.create({
    regionId: region.id,
    styleUrl: services.config.mapStyleUrl,
    bbox: region.bbox,
    minZoom: 0,
    maxZoom: Math.min(MAX_PACK_ZOOM, source.maxZoom),
  });
  await registry.forceChange(region.id, current => ({
    ...current,
    tilePackId,
    tileTemplate,
    isMapComplete: false,
  }));
  return tilePackId;
}

/** Completes the region's tile pack. A working pack is never replaced. */
export async function downloadMap(context: JobContext): Promise<void> {
  const {region, registry, services} = context;
  const status = await getUsablePackStatus(
    services.tilePacks,
    region.tilePackId,
  );
  // The stored flag decides: a pack that skipped a glyph range never reports 100% again.
  if (status !== null && region.isMapComplete) {
    return;
  }
  await context.reportProgress({
    phase: 'map',
    completedCount: status?.completedResourceCount ?? 0,
    totalCount: null,
  });
  let packId = status && region.tilePackId;
  if (packId === null) {
    packId = await createTilePack(context);
  } else {
    await services.tilePacks.resume(packId);
  }
  const {completedBytes} = await waitForTilePack(context, packId);
  await registry.change(region.id, current => ({
    ...current,
    isMapComplete: true,
    sizeBytes: Math.max(current.sizeBytes, completedBytes),
  }));
}
