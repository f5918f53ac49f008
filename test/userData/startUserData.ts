import {createPhotoStore} from '../../app/services/photos/createPhotoStore';
import {createPlaceStore} from '../../app/services/storage/createPlaceStore';
import {createUserData} from '../../app/services/userData/createUserData';
import type {PlaceLoader, UserData} from '../../app/services/userData/types';
import {
  createFakeServices,
  type FakeServices,
} from '../../dev/fakes/createFakeServices';

interface UserDataProcess {
  fake: FakeServices;
  userData: UserData;
  /** Stops in an orderly way, and starts again on the same disk. */
  restart(): Promise<UserDataProcess>;
}

const rejectLoad: PlaceLoader = () =>
  Promise.reject(new Error('No source has the place'));

export function openUserData({services}: FakeServices): UserData {
  const storedPlaces = createPlaceStore(services);
  const photos = createPhotoStore({services, storedPlaces});
  return createUserData({services, photos});
}

export async function startUserData(
  fake: FakeServices = createFakeServices(),
  loadPlace: PlaceLoader = rejectLoad,
): Promise<UserDataProcess> {
  const userData = openUserData(fake);
  await userData.start(loadPlace);
  return {
    fake,
    userData,
    async restart() {
      await userData.stop();
      return startUserData(fake.restart(), loadPlace);
    },
  };
}
