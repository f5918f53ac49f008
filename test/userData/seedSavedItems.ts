import type {SavedItems} from '../../app/domain/saved/types';
import type {FakeServices} from '../../dev/fakes/createFakeServices';
import {createSavedItems} from '../fixtures/createSavedItems';
import {startUserData} from './startUserData';

/** Returns a `prepare` function for `renderApp` that stores `items`. */
export function seedSavedItems(
  items: Partial<SavedItems>,
): (context: {fake: FakeServices}) => Promise<void> {
  return async ({fake}) => {
    const {userData} = await startUserData(fake);
    await userData.merge(createSavedItems(items));
    await userData.stop();
  };
}
