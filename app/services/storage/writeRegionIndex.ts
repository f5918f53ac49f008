import type {BoundingBox} from '../../domain/geo/types';
import type {Place} from '../../domain/place/types';
import {compareNotability} from '../../domain/ranking/compareNotability';
import type {Region} from '../../domain/region/types';
import {createTimeSlicer, type YieldIfDue} from '../createTimeSlicer';
import {groupInSlices} from '../groupInSlices';
import {
  createIndexChunk,
  INDEX_CHUNK_FORMAT,
  type RankedPlace,
} from './indexChunk';
import {serializeJsonDocument} from './jsonDocument';
import {getChunkPath, type RegionManifest} from './regionManifest';
import {
  addChunkTitles,
  createEmptyTitleList,
  getTitleListPath,
  TITLE_LIST_FORMAT,
} from './titleList';
import type {StorageServices} from './types';

const MAX_CHUNK_SIZE = 400;

/** Sorts one score at a time, so that it can yield in between. */
async function rankPlaces(
  places: readonly Place[],
  yieldIfDue: YieldIfDue,
): Promise<RankedPlace[]> {
  const groupsByScore = await groupInSlices(
    places,
    place => place.notability,
    yieldIfDue,
  );
  const groups = [...groupsByScore.values()];
  groups.sort((first, second) => compareNotability(first[0], second[0]));
  const rows: RankedPlace[] = [];
  for (const group of groups) {
    group
      .sort(compareNotability)
      .forEach(place => rows.push({rank: rows.length, place}));
    await yieldIfDue();
  }
  return rows;
}

/** Unlike `getEnclosingBoundingBox`, it never wraps, so a split separates the two sides of the antimeridian. */
function getExtent(rows: readonly RankedPlace[]): BoundingBox {
  let [minLon, minLat, maxLon, maxLat] = [180, 90, -180, -90];
  rows.forEach(({place: {lat, lon}}) => {
    minLon = Math.min(minLon, lon);
    minLat = Math.min(minLat, lat);
    maxLon = Math.max(maxLon, lon);
    maxLat = Math.max(maxLat, lat);
  });
  return [minLon, minLat, maxLon, maxLat];
}

/** Halves `extent` across its longer side. Rows at one point stay in one group. */
async function splitRows(
  rows: readonly RankedPlace[],
  [minLon, minLat, maxLon, maxLat]: BoundingBox,
  yieldIfDue: YieldIfDue,
): Promise<RankedPlace[][]> {
  const isWide = maxLon - minLon > maxLat - minLat;
  const halves = await groupInSlices(
    rows,
    ({place}) =>
      isWide
        ? place.lon > (minLon + maxLon) / 2
        : place.lat > (minLat + maxLat) / 2,
    yieldIfDue,
  );
  return [...halves.values()];
}

/**
 * Writes the index of `places` as the overview chunk, chunks of neighbouring
 * places and the title list, and returns the manifest. No reader sees these
 * files until the manifest is saved.
 */
export async function writeRegionIndex(
  {files, clock}: StorageServices,
  region: Region,
  jobId: string,
  places: readonly Place[],
): Promise<RegionManifest> {
  const yieldIfDue = createTimeSlicer(clock);
  const chunkBoxes: BoundingBox[] = [];
  const titles = createEmptyTitleList(places.length);
  let textBytes = 0;

  async function writeChunks(rows: readonly RankedPlace[]): Promise<void> {
    await yieldIfDue();
    const extent = getExtent(rows);
    const halves =
      rows.length > MAX_CHUNK_SIZE
        ? await splitRows(rows, extent, yieldIfDue)
        : [];
    if (halves.length === 2) {
      await writeChunks(halves[0]);
      await writeChunks(halves[1]);
      return;
    }
    const path = getChunkPath(region.id, jobId, chunkBoxes.length);
    const chunk = createIndexChunk(rows);
    const text = serializeJsonDocument(INDEX_CHUNK_FORMAT, chunk);
    await files.writeText(path, text);
    addChunkTitles(titles, chunk, chunkBoxes.length);
    chunkBoxes.push(extent);
    textBytes += text.length + JSON.stringify(rows).length;
  }

  const ranked = await rankPlaces(places, yieldIfDue);
  const groups = [
    ranked.slice(0, MAX_CHUNK_SIZE),
    ranked.slice(MAX_CHUNK_SIZE),
  ];
  for (const group of groups.filter(({length}) => length > 0)) {
    await writeChunks(group);
  }
  await yieldIfDue();
  const titleText = serializeJsonDocument(TITLE_LIST_FORMAT, titles);
  await files.writeText(getTitleListPath(region.id, jobId), titleText);
  textBytes += titleText.length;
  return {jobId, region, textBytes, chunkBoxes};
}
