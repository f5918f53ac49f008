import {getPlaceKey} from '../../domain/place/identity';
import type {PlaceEntry} from '../../domain/place/types';
import {createEmitter} from '../createEmitter';
import {waitForDelay} from '../timing';
import {createAsyncCache} from './asyncCache';
import {createEntryMerger} from './createEntryMerger';
import {getRegionDirectory, REGIONS_DIRECTORY} from './paths';
import {createPlaceShards} from './placeShards';
import {openRegionIndex, type RegionIndex} from './regionIndex';
import {createManifestFile, type RegionManifest} from './regionManifest';
import type {PlaceStore, StorageServices, TitleIndex} from './types';
import {writeRegionIndex} from './writeRegionIndex';

/** Reads nothing until the first call, and then only what the call needs. */
export function createPlaceStore(services: StorageServices): PlaceStore {
  const {files} = services;
  const changes = createEmitter();
  const damage = createEmitter();
  const shards = createPlaceShards(services, damage.emit);
  const merger = createEntryMerger(services.clock);
  let revision = 0;
  /** The resolved value of `indexLists`; null while it is loading. */
  let openIndexes: readonly RegionIndex[] | null = null;

  const indexes = createAsyncCache<RegionIndex | null>(async regionId => {
    const result = await createManifestFile(files, regionId).read();
    return result.status === 'ok' ? openIndex(result.value) : null;
  });

  function openIndex(manifest: RegionManifest): RegionIndex {
    const index = openRegionIndex(services, manifest, async () => {
      // A query can outlive its index, whose files an update or delete removes.
      if ((await indexes.get(manifest.region.id)) === index) {
        damage.emit();
      }
    });
    return index;
  }

  async function listRegionIds(): Promise<string[]> {
    const entries = await files.listDirectory(REGIONS_DIRECTORY);
    return entries
      .filter(entry => entry.isDirectory)
      .map(entry => entry.name)
      .sort();
  }

  const indexLists = createAsyncCache(async () => {
    const startRevision = revision;
    const regionIds = await listRegionIds();
    const opened = await Promise.all(regionIds.map(indexes.get));
    const list = opened.filter(index => index !== null);
    if (revision === startRevision) {
      openIndexes = list;
    }
    return list;
  });

  async function collectEntries(
    lang: string,
    getEntries: (index: RegionIndex) => Promise<readonly PlaceEntry[]>,
  ): Promise<readonly PlaceEntry[]> {
    const lists: Array<readonly PlaceEntry[]> = [];
    for (const index of await indexLists.get('all')) {
      lists.push(await getEntries(index));
    }
    return merger.mergeLists(lists, lang);
  }

  const queryLoadedPlaces: PlaceStore['queryLoadedPlaces'] = (bbox, lang) => {
    const lists = openIndexes?.map(index => index.queryLoadedEntries(bbox));
    return lists?.every(list => list !== null)
      ? merger.findMerged(lists, lang)
      : null;
  };

  const titleIndexes = createAsyncCache<readonly TitleIndex[]>(async () => {
    const regionIndexes = await indexLists.get('all');
    return Promise.all(regionIndexes.map(index => index.readTitleIndex()));
  });

  function replaceIndex(regionId: string, index: RegionIndex | null): void {
    indexes.set(regionId, index);
    indexLists.clear();
    openIndexes = null;
    titleIndexes.clear();
    revision += 1;
    changes.emit();
  }

  return {
    shards,
    listRegionIds,
    queryLoadedPlaces,
    async queryBoundingBox(bbox, lang, onOverview) {
      if (onOverview) {
        const overview = await collectEntries(lang, index =>
          index.queryOverview(bbox),
        );
        if (queryLoadedPlaces(bbox, lang) === null) {
          onOverview(overview);
          // Lets the caller render before the other chunks are parsed.
          await waitForDelay(services.clock, 0);
        }
      }
      return collectEntries(lang, index => index.queryBoundingBox(bbox));
    },
    findByIdentity: (bbox, identities) =>
      (openIndexes ?? []).flatMap(index =>
        index.findByIdentity(bbox, identities),
      ),
    getTitleIndexes: () => titleIndexes.get('all'),
    getAllEntries: lang => collectEntries(lang, index => index.getAllEntries()),
    getRegionEntries: async regionId =>
      (await indexes.get(regionId))?.getAllEntries() ?? [],
    getPlace: async reference =>
      (await shards.readPlaces([reference])).get(getPlaceKey(reference)) ??
      null,
    scanPlaces: shards.scanPlaces,
    getRevision: () => revision,
    subscribe: changes.subscribe,
    subscribeToDamage: damage.subscribe,
    getManifest: async regionId =>
      (await indexes.get(regionId))?.manifest ?? null,
    async publishRegion(region, jobId, places) {
      // Loaded first, so that no reader opens the manifest during its write.
      await indexes.get(region.id);
      const manifest = await writeRegionIndex(
        services,
        {...region, placeCount: places.length},
        jobId,
        places,
      );
      await createManifestFile(files, region.id).write(manifest);
      replaceIndex(region.id, openIndex(manifest));
    },
    async removeRegion(regionId) {
      replaceIndex(regionId, null);
      await files.remove(getRegionDirectory(regionId));
    },
  };
}
