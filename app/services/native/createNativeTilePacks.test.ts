import '../../../test/native/nativeModules';

import {
  connectPackEngine,
  offlineModule,
} from '../../../test/native/modules/offline';
import {startFakes} from '../../../test/support/startFakes';
import {createNativeTilePacks} from './createNativeTilePacks';

const REQUEST = {
  regionId: 'rome',
  styleUrl: 'http://127.0.0.1/style.json',
  bbox: [12.4, 41.8, 12.5, 41.9],
  minZoom: 0,
  maxZoom: 14,
};

let tilePacks;

beforeEach(() => {
  // In airplane mode the engine sends nothing, and a pack stays active.
  const fake = startFakes({device: {isAirplaneMode: true}});
  connectPackEngine(fake.services.tilePacks);
  tilePacks = createNativeTilePacks();
});

it("passes a minimum zoom of 0 instead of the library's default of 10", async () => {
  await tilePacks.create(REQUEST);

  expect(offlineModule.createPack).toHaveBeenCalledWith(
    expect.objectContaining({bounds: REQUEST.bbox, minZoom: 0, maxZoom: 14}),
  );
});

it('lists the 130 glyph ranges that a pack holds', () => {
  expect(tilePacks.glyphRangeStarts).toHaveLength(130);
});

it('extends the bounds past 180° across the antimeridian', async () => {
  await tilePacks.create({...REQUEST, bbox: [179.75, -17, -179.75, -16.5]});

  expect(offlineModule.createPack.mock.calls[0][0].bounds).toEqual([
    179.75, -17, 180.25, -16.5,
  ]);
});

it('refuses a file URL, for which Android would never finish', async () => {
  await expect(
    tilePacks.create({...REQUEST, styleUrl: 'file:///style.json'}),
  ).rejects.toThrow('http or https');
  expect(offlineModule.createPack).not.toHaveBeenCalled();
});

it('reports the required count as unknown before the TileJSON has loaded', async () => {
  const {id} = await tilePacks.create(REQUEST);

  expect(await tilePacks.getStatus(id)).toMatchObject({
    state: 'active',
    requiredResourceCount: null,
  });
});

it('does not restart a paused pack when its status is read', async () => {
  const {id} = await tilePacks.create(REQUEST);
  await tilePacks.pause(id);
  await tilePacks.getStatus(id);

  expect((await tilePacks.getStatus(id)).state).toBe('inactive');
});

it('reports errors after a resume, although the library dropped its listener', async () => {
  const {id} = await tilePacks.create(REQUEST);
  offlineModule.onProgress.emit({id, state: 'complete'});
  const listener = jest.fn();
  tilePacks.subscribeToErrors(listener);

  await tilePacks.resume(id);
  offlineModule.onError.emit({id, message: 'HTTP status code 403'});

  expect(listener).toHaveBeenCalledWith(id, 'HTTP status code 403');
});

it('accepts an unknown pack, for which the library throws', async () => {
  expect(await tilePacks.getStatus('unknown')).toBeNull();
  await expect(tilePacks.remove('unknown')).resolves.toBeUndefined();
});
