import {createEmitter} from '../../../app/services/createEmitter';
import {createUuid} from '../../../app/services/createUuid';
import type {
  TilePacks,
  TilePackStatus,
} from '../../../app/services/platform/tilePacks';
import type {SendRequest} from '../createTransport';
import type {MapResource, StoredPack} from '../disk/tables';
import type {FakeProcess} from '../FakeProcess';
import {downloadPack} from './downloadPack';
import {GLYPH_RANGE_STARTS} from './resourceUrls';

function sumBytes(resources: MapResource[]): number {
  return resources.reduce((total, {bytes}) => total + bytes.length, 0);
}

export function createFakeTilePacks(
  appProcess: FakeProcess,
  sendRequest: SendRequest,
  userAgent: string,
): TilePacks {
  const {packs, mapResources} = appProcess.disk.tables;
  const errors = createEmitter<{packId: string; message: string}>();
  const activeDownloads = new Map<string, AbortController>();

  function runOnPack<Result>(
    method: keyof TilePacks,
    target: string,
    perform: () => Result,
  ): Promise<Result> {
    const operation = {name: `tilePacks.${method}`, target};
    return appProcess.runOperation(operation, perform);
  }

  function getPack(packId: string): StoredPack {
    const pack = packs.get(packId);
    if (!pack) {
      throw new Error(`No tile pack has the id ${packId}`);
    }
    return pack;
  }

  function stopDownload(packId: string): void {
    activeDownloads.get(packId)?.abort();
    activeDownloads.delete(packId);
  }

  function startDownload(packId: string): void {
    const request = getPack(packId);
    const controller = new AbortController();
    const {signal} = controller;
    const updatePack = (changes: Partial<StoredPack>) => {
      if (!signal.aborted && appProcess.isAlive) {
        packs.set(packId, {...getPack(packId), ...changes});
      }
    };
    stopDownload(packId);
    activeDownloads.set(packId, controller);
    updatePack({isComplete: false});
    downloadPack({
      appProcess,
      sendRequest,
      userAgent,
      packId,
      request,
      signal,
      onRequiredCount: requiredResourceCount =>
        updatePack({requiredResourceCount}),
      onError: message => errors.emit({packId, message}),
    }).then(
      () => updatePack({isComplete: true}),
      error => {
        if (!signal.aborted) {
          throw error;
        }
      },
    );
  }

  function getStatus(packId: string): TilePackStatus {
    const {isComplete, requiredResourceCount} = getPack(packId);
    const resources = mapResources
      .getValues()
      .filter(({packIds}) => packIds.includes(packId));
    const tiles = resources.filter(({isTile}) => isTile);
    const incompleteState = activeDownloads.has(packId) ? 'active' : 'inactive';
    return {
      state: isComplete ? 'complete' : incompleteState,
      completedResourceCount: resources.length,
      requiredResourceCount,
      completedTileCount: tiles.length,
      completedTileBytes: sumBytes(tiles),
      completedBytes: sumBytes(resources),
    };
  }

  return {
    glyphRangeStarts: GLYPH_RANGE_STARTS,
    create: request =>
      runOnPack('create', request.regionId, () => {
        if (!/^https?:\/\//.test(request.styleUrl)) {
          throw new Error(`styleUrl ${request.styleUrl} is not http or https`);
        }
        const id = createUuid();
        packs.set(id, {
          ...request,
          requiredResourceCount: null,
          isComplete: false,
        });
        startDownload(id);
        return {id, regionId: request.regionId};
      }),
    list: () =>
      runOnPack('list', '', () =>
        packs.getEntries().map(([id, {regionId}]) => ({id, regionId})),
      ),
    getStatus: packId =>
      runOnPack('getStatus', packId, () =>
        packs.has(packId) ? getStatus(packId) : null,
      ),
    resume: packId => runOnPack('resume', packId, () => startDownload(packId)),
    pause: packId => runOnPack('pause', packId, () => stopDownload(packId)),
    remove: packId =>
      runOnPack('remove', packId, () => {
        stopDownload(packId);
        packs.delete(packId);
        for (const [url, resource] of mapResources.getEntries()) {
          if (resource.packIds.includes(packId)) {
            const packIds = resource.packIds.filter(id => id !== packId);
            mapResources.set(url, {...resource, packIds});
          }
        }
      }),
    clearAmbientCache: () =>
      runOnPack('clearAmbientCache', '', () =>
        mapResources
          .getEntries()
          .filter(([, {packIds}]) => packIds.length === 0)
          .forEach(([url]) => mapResources.delete(url)),
      ),
    subscribeToErrors: listener =>
      appProcess.addCleanup(
        errors.subscribe(({packId, message}) => listener(packId, message)),
      ),
  };
}
