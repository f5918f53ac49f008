import type {PlaceInput} from '../../../dev/server/dataset/createDataset';
import type {FakeServer} from '../../../dev/server/startFakeServer';
import {TOWN_PLACES} from './places';

/** Deletes, rewrites, illustrates and adds one article each. Returns the town's places afterwards. */
export function editTown(server: FakeServer): PlaceInput[] {
  const [deleted, rewritten, illustrated, ...unchanged] = TOWN_PLACES;
  const added = {
    title: 'New place',
    lat: 48.101,
    lon: 11.501,
    extract: 'Just built.',
    photo: true,
  };
  server.deleteArticle('en', deleted.pageId);
  server.editArticle('en', rewritten.pageId, {extract: 'Rewritten.'});
  server.editArticle('en', illustrated.pageId, {photo: true});
  server.addArticle(added);
  return [
    {...rewritten, extract: 'Rewritten.'},
    {...illustrated, photo: true},
    added,
    ...unchanged,
  ];
}
