import {groupBy} from '../domain/collections';
import {groupInSlices, SLICE_ITEM_COUNT} from './groupInSlices';

const items = Array.from({length: 3 * SLICE_ITEM_COUNT}, (_, index) => index);
const getKey = (item: number) => item % 7;

test('returns the groups of groupBy', async () => {
  const groups = await groupInSlices(items, getKey, async () => {});

  expect([...groups]).toEqual([...groupBy(items, getKey)]);
});

test('offers to yield once per slice', async () => {
  const yieldIfDue = jest.fn();

  await groupInSlices(items, getKey, yieldIfDue);

  expect(yieldIfDue).toHaveBeenCalledTimes(3);
});
