import {createScatteredPlaces} from '../../../test/fixtures/mapPlaces';
import {createCluster} from './createCluster';
import {listMembers} from './listMembers';

const places = createScatteredPlaces(4);
const [first, second, third, fourth] = places;

test('lists only the members, most notable first', () => {
  const clusters = [createCluster([first, fourth]), createCluster([third])];

  expect(listMembers(clusters, places)).toEqual([first, third, fourth]);
});

test('lists a selected place that the area lacks', () => {
  const clusters = [createCluster([second]), createCluster([first, third])];

  expect(listMembers(clusters, [first, third])).toEqual([first, second, third]);
});
