import {createOnlinePlaces} from './api/createOnlinePlaces';
import {
  createWikipediaClient,
  type WikipediaClient,
} from './api/createWikipediaClient';
import type {OnlinePlaces} from './api/types';
import {createRegionManager} from './download/createRegionManager';
import type {RegionManager} from './download/types';
import {createMapSourceStore} from './mapSource/createMapSourceStore';
import type {MapSourceStore} from './mapSource/types';
import {createPhotoStore} from './photos/createPhotoStore';
import type {PhotoStore} from './photos/types';
import type {Services} from './Services';
import {createPlaceStore} from './storage/createPlaceStore';
import type {StoredPlaces} from './storage/types';
import {createTranslationManager} from './translation/createTranslationManager';
import type {TranslationManager} from './translation/types';
import {createUserData, type UserData} from './userData/createUserData';

/** The app's long-lived objects. They run without React and Redux. */
export interface Runtime {
  services: Services;
  wikipedia: WikipediaClient;
  onlinePlaces: OnlinePlaces;
  storedPlaces: StoredPlaces;
  photos: PhotoStore;
  mapSource: MapSourceStore;
  regions: RegionManager;
  translations: TranslationManager;
  userData: UserData;
}

export function createRuntime(services: Services): Runtime {
  const wikipedia = createWikipediaClient(services);
  const onlinePlaces = createOnlinePlaces({wikipedia});
  const placeStore = createPlaceStore(services);
  const photos = createPhotoStore({services, storedPlaces: placeStore});
  const mapSource = createMapSourceStore(services);
  const regions = createRegionManager({
    services,
    wikipedia,
    placeStore,
    photos,
    mapSource,
  });
  return {
    services,
    wikipedia,
    onlinePlaces,
    storedPlaces: placeStore,
    photos,
    mapSource,
    regions,
    translations: createTranslationManager({
      services,
      regions,
      storedPlaces: placeStore,
    }),
    userData: createUserData({services, photos}),
  };
}
