import type {Map as MapLibreMap} from 'maplibre-gl';

/** The mounted maps, oldest first. */
export const mountedMaps = new Set<MapLibreMap>();

/** The navigators keep inactive screens mounted and hide them. */
export function getVisibleMap(): MapLibreMap | null {
  return (
    [...mountedMaps].findLast(map => {
      const container = map.getContainer();
      return (
        container.checkVisibility() &&
        !container.closest('[aria-hidden="true"]')
      );
    }) ?? null
  );
}
