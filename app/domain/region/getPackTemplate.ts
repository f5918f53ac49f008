import {containsCoordinate, intersectsBoundingBox} from '../geo/boundingBox';
import {getViewportBoundingBox} from '../geo/mercator';
import type {Viewport} from '../geo/types';
import type {Region} from './types';

/**
 * Returns the tile template of the pack under the centre of `viewport`, or null
 * if the provider's current one applies. Offline, a pack at the edge of the
 * view also counts, as no other tiles can load.
 */
export function getPackTemplate(
  regions: readonly Region[],
  viewport: Viewport,
  isOnline: boolean,
): string | null {
  const packedRegions = regions.filter(region => region.isMapComplete);
  const visibleArea = getViewportBoundingBox(viewport);
  const region =
    packedRegions.find(({bbox}) => containsCoordinate(bbox, viewport.center)) ??
    packedRegions.find(
      ({bbox}) => !isOnline && intersectsBoundingBox(bbox, visibleArea),
    );
  return region?.tileTemplate ?? null;
}
