import type {WikipediaClient} from '../api/wikipedia/types';
import type {MapSourceStore} from '../mapSource/types';
import type {PhotoStore} from '../photos/types';
import type {Services} from '../Services';
import type {PlaceStore} from '../storage/types';
import type {RegionRegistry} from './createRegionRegistry';

export interface RegionDependencies {
  services: Services;
  wikipedia: WikipediaClient;
  placeStore: PlaceStore;
  photos: PhotoStore;
  mapSource: MapSourceStore;
}

/** What the region manager's parts share. */
export interface RegionContext extends RegionDependencies {
  registry: RegionRegistry;
}
