import {Platform} from 'react-native';

import {wrapDegrees} from '../../../app/domain/geo/sphere';
import type {TilePacks} from '../../../app/services/platform/tilePacks';
import {createModuleEvent} from './events';

const isAndroid = Platform.OS === 'android';
const UNKNOWN_REQUIRED_COUNT = isAndroid ? 0 : 2 ** 64 - 1;

let engine: TilePacks;

/** Makes the native module download and store its packs with `fakeEngine`. */
export function connectPackEngine(fakeEngine: TilePacks): void {
  engine = fakeEngine;
  engine.subscribeToErrors((id, message) =>
    offlineModule.onError.emit({id, message}),
  );
}

export const offlineModule = {
  createPack: jest.fn(
    async ({mapStyle, bounds, minZoom, maxZoom, metadata}) => {
      const [west, south, east, north] = bounds;
      if (east < west) {
        throw new Error('lonEast cannot be less than lonWest');
      }
      const {id} = await engine.create({
        regionId: metadata,
        styleUrl: mapStyle,
        bbox: [west, south, wrapDegrees(east), north],
        minZoom,
        maxZoom,
      });
      return {id, bounds, metadata};
    },
  ),
  // The library calls this once per process, before any pack of a test exists.
  getPacks: async () => [],
  getPackStatus: jest.fn(async id => {
    const status = await engine.getStatus(id);
    return (
      status && {
        id,
        state: status.state,
        percentage: NaN,
        completedResourceCount: status.completedResourceCount,
        completedResourceSize: status.completedBytes,
        completedTileCount: status.completedTileCount,
        completedTileSize: status.completedTileBytes,
        requiredResourceCount:
          status.requiredResourceCount ?? UNKNOWN_REQUIRED_COUNT,
      }
    );
  }),
  async setPackObserver(id) {
    if (isAndroid && (await engine.getStatus(id))?.state === 'inactive') {
      await engine.resume(id);
    }
  },
  resumePackDownload: id => engine.resume(id),
  pausePackDownload: id => engine.pause(id),
  deletePack: id => engine.remove(id),
  clearAmbientCache: jest.fn(() => engine.clearAmbientCache()),
  onProgress: createModuleEvent(),
  onError: createModuleEvent(),
};
