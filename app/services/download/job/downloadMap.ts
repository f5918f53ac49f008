import {isRequestError} from '../../api/RequestError';
import type {MapSource} from '../../mapSource/types';
import type {TilePackStatus} from '../../platform/tilePacks';
import {throwIfAborted} from '../../timing';
import {getUsablePackStatus} from '../measureStorage';
import {fetchMapSource} from './fetchMapSource';
import type {JobContext} from './JobContext';
import {waitForTilePack} from './waitForTilePack';

/** The highest zoom of the OpenMapTiles schema; the map magnifies these tiles. */
export const MAX_PACK_ZOOM = 14;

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

async function createTilePack(
  context: JobContext,
  source: MapSource,
): Promise<string> {
  const {region, registry, services, signal} = context;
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

/** Any other failure of the check says nothing about the stored tiles. */
async function throwIfCaptivePortal(context: JobContext): Promise<void> {
  await fetchMapSource(context).catch(error => {
    throwIfAborted(context.signal);
    if (isRequestError(error, 'invalidReply')) {
      throw error;
    }
  });
}

/** The engine stores any HTTP 200 body as a tile, so a captive portal invalidates the pack. */
async function waitForValidPack(
  context: JobContext,
  packId: string,
): Promise<TilePackStatus> {
  const {tilePacks} = context.services;
  try {
    const status = await waitForTilePack(context, packId);
    await throwIfCaptivePortal(context);
    return status;
  } catch (error) {
    if (isRequestError(error, 'invalidReply')) {
      await tilePacks.remove(packId);
      await tilePacks.clearAmbientCache();
    }
    throw error;
  }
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
  const source = await fetchMapSource(context);
  let packId = status && region.tilePackId;
  if (packId === null) {
    packId = await createTilePack(context, source);
  } else {
    await services.tilePacks.resume(packId);
  }
  const {completedBytes} = await waitForValidPack(context, packId);
  await registry.change(region.id, current => ({
    ...current,
    isMapComplete: true,
    sizeBytes: Math.max(current.sizeBytes, completedBytes),
  }));
}
