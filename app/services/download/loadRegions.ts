import type {Region} from '../../domain/region/types';
import type {RegionRecord, RegionRecords} from '../storage/regionRecords';
import type {RegionContext} from './context';

/** Replaces a lost record with the copy in the region's manifest, or drops it if there is none. */
async function restoreRecord(
  {placeStore}: RegionContext,
  records: RegionRecords,
  regionId: string,
): Promise<RegionRecord> {
  try {
    const manifest = await placeStore.getManifest(regionId);
    if (manifest === null) {
      await records.remove(regionId);
      return {status: 'lost', regionId};
    }
    await records.write(manifest.region);
    return {status: 'ok', region: manifest.region};
  } catch {
    return {status: 'readError', regionId};
  }
}

/** Fills the registry, and reports each record that gives no region. Never rejects. */
export async function loadRegions(
  context: RegionContext,
  records: RegionRecords,
): Promise<void> {
  const {registry} = context;
  const storedRecords = await records.readAll().catch(() => null);
  if (storedRecords === null) {
    registry.reportProblem('regionUnreadable');
    return;
  }
  const restoredRecords = await Promise.all(
    storedRecords.map(record =>
      record.status === 'lost'
        ? restoreRecord(context, records, record.regionId)
        : record,
    ),
  );
  const regions: Region[] = [];
  for (const record of restoredRecords) {
    if (record.status === 'ok') {
      regions.push(record.region);
    } else {
      registry.reportProblem(
        record.status === 'newerFormat' ? 'newerFormat' : 'regionUnreadable',
      );
    }
  }
  regions
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt))
    .forEach(registry.show);
  registry.isComplete = restoredRecords.every(
    ({status}) => status === 'ok' || status === 'lost',
  );
}
