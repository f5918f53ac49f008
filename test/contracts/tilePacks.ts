import type {
  TilePackRequest,
  TilePacks,
} from '../../app/services/platform/tilePacks';

interface TilePacksHarness {
  /** Starts with no pack. A download makes no progress until a method below lets it. */
  tilePacks: TilePacks;
  styleUrl: string;
  /** Resolves once the pack has all its tiles. */
  finishDownload(packId: string): Promise<void>;
  /** Makes the provider refuse a request of the pack. */
  refuseDownload(packId: string): void;
}

export function describeTilePacksContract(
  createHarness: () => TilePacksHarness,
): void {
  describe('TilePacks contract', () => {
    let harness: TilePacksHarness;
    let tilePacks: TilePacks;
    let request: TilePackRequest;

    beforeEach(() => {
      harness = createHarness();
      tilePacks = harness.tilePacks;
      request = {
        regionId: 'region-1',
        styleUrl: harness.styleUrl,
        bbox: [12.4, 41.8, 12.5, 41.9],
        minZoom: 0,
        maxZoom: 2,
      };
    });

    it('lists a pack with its region id', async () => {
      const {id} = await tilePacks.create(request);
      expect(await tilePacks.list()).toEqual([{id, regionId: 'region-1'}]);
    });

    it('rejects a style URL that is not http or https', async () => {
      await expect(
        tilePacks.create({...request, styleUrl: 'file:///style.json'}),
      ).rejects.toThrow();
    });

    it('starts active, with an unknown required count', async () => {
      const {id} = await tilePacks.create(request);
      expect(await tilePacks.getStatus(id)).toMatchObject({
        state: 'active',
        requiredResourceCount: null,
      });
    });

    it('counts the tile bytes within the bytes of a complete pack', async () => {
      const {id} = await tilePacks.create(request);
      await harness.finishDownload(id);
      const status = (await tilePacks.getStatus(id))!;
      expect(status.state).toBe('complete');
      expect(status.completedTileBytes).toBeGreaterThan(0);
      expect(status.completedBytes).toBeGreaterThan(status.completedTileBytes);
    });

    it('is inactive between pause and resume', async () => {
      const {id} = await tilePacks.create(request);
      await tilePacks.pause(id);
      expect(await tilePacks.getStatus(id)).toMatchObject({state: 'inactive'});
      await tilePacks.resume(id);
      expect(await tilePacks.getStatus(id)).toMatchObject({state: 'active'});
    });

    it('reports an error and stays active', async () => {
      const failedPackId = new Promise(resolve =>
        tilePacks.subscribeToErrors(resolve),
      );
      const {id} = await tilePacks.create(request);
      harness.refuseDownload(id);
      expect(await failedPackId).toBe(id);
      expect(await tilePacks.getStatus(id)).toMatchObject({state: 'active'});
    });

    it('has no status for a removed pack', async () => {
      const {id} = await tilePacks.create(request);
      await tilePacks.remove(id);
      expect(await tilePacks.getStatus(id)).toBeNull();
      expect(await tilePacks.list()).toEqual([]);
    });

    it('accepts the removal of an unknown pack', async () => {
      await expect(tilePacks.remove('unknown')).resolves.toBeUndefined();
    });

    it('rejects resuming an unknown pack', async () => {
      await expect(tilePacks.resume('unknown')).rejects.toThrow();
    });
  });
}
