import {
  OfflineManager,
  type OfflinePack,
  type OfflinePackError,
  type OfflinePackStatus,
} from '@maplibre/maplibre-react-native';

import {createEmitter} from '../createEmitter';
import type {TilePack, TilePacks, TilePackStatus} from '../platform/tilePacks';
import {assertHttpUrl} from './assertHttpUrl';

const GLYPH_RANGE_SIZE = 256;

function isIdeographOrHangul(codePoint: number): boolean {
  return (
    (codePoint >= 0x4e00 && codePoint <= 0x9fff) ||
    (codePoint >= 0xac00 && codePoint <= 0xd7af)
  );
}

/** A pack omits the scripts that MapLibre draws with the device's fonts. */
const GLYPH_RANGE_STARTS = Array.from(
  {length: 0x10000 / GLYPH_RANGE_SIZE},
  (_value, index) => index * GLYPH_RANGE_SIZE,
).filter(start => !isIdeographOrHangul(start));

/** Progress events are throttled and start late, so callers poll `getStatus`. */
function ignoreProgress(): void {}

function convertPack({id, metadata: {regionId}}: OfflinePack): TilePack {
  return {id, regionId: typeof regionId === 'string' ? regionId : null};
}

function convertStatus(status: OfflinePackStatus): TilePackStatus {
  // Until the TileJSON has loaded, iOS reports 2^64 - 1 and Android can report 0.
  const isRequiredCountKnown =
    Number.isSafeInteger(status.requiredResourceCount) &&
    status.requiredResourceCount > 0;
  return {
    state: status.state,
    completedResourceCount: status.completedResourceCount,
    requiredResourceCount: isRequiredCountKnown
      ? status.requiredResourceCount
      : null,
    completedTileCount: status.completedTileCount,
    completedTileBytes: status.completedTileSize,
    completedBytes: status.completedResourceSize,
  };
}

async function findPack(packId: string): Promise<OfflinePack | undefined> {
  return (await OfflineManager.getPacks()).find(({id}) => id === packId);
}

export function createNativeTilePacks(): TilePacks {
  const errors = createEmitter<OfflinePackError>();

  function emitError(_pack: OfflinePack, error: OfflinePackError): void {
    errors.emit(error);
  }

  return {
    glyphRangeStarts: GLYPH_RANGE_STARTS,
    async create({regionId, styleUrl, bbox, minZoom, maxZoom}) {
      // On Android a pack with any other scheme neither finishes nor fails.
      assertHttpUrl(styleUrl);
      const [west, south, east, north] = bbox;
      // MapLibre needs `west <= east`, so `east` exceeds 180° across the antimeridian.
      const unwrappedEast = west <= east ? east : east + 360;
      const pack = await OfflineManager.createPack(
        {
          mapStyle: styleUrl,
          bounds: [west, south, unwrappedEast, north],
          minZoom,
          maxZoom,
          metadata: {regionId},
        },
        ignoreProgress,
        emitError,
      );
      return convertPack(pack);
    },
    async list() {
      return (await OfflineManager.getPacks()).map(convertPack);
    },
    async getStatus(packId) {
      // `status` resolves to null for a pack that is deleted during the call.
      const status = await (await findPack(packId))?.status();
      return status ? convertStatus(status) : null;
    },
    async resume(packId) {
      const pack = await OfflineManager.getPack(packId);
      // On Android `addListener` restarts a download, so only `resume` may call it.
      await OfflineManager.addListener(packId, ignoreProgress, emitError);
      await pack.resume();
    },
    async pause(packId) {
      await (await OfflineManager.getPack(packId)).pause();
    },
    async remove(packId) {
      if (await findPack(packId)) {
        await OfflineManager.deletePack(packId);
        OfflineManager.removeListener(packId);
      }
    },
    clearAmbientCache: () => OfflineManager.clearAmbientCache(),
    subscribeToErrors: listener =>
      errors.subscribe(({id, message}) => listener(id, message)),
  };
}
