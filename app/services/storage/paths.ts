import type {FilePath} from './jsonFile';

/** Backed up, so that a restored phone still lists its regions. */
export const REGION_RECORDS_DIRECTORY = 'user/regions';
export const REGIONS_DIRECTORY = 'downloads/regions';
export const SHARDS_DIRECTORY = 'downloads/places';
export const MANIFEST_FILE_NAME = 'manifest.json';

export function getRegionDirectory(regionId: string): FilePath {
  return `${REGIONS_DIRECTORY}/${regionId}`;
}

export function getIndexDirectoryName(jobId: string): string {
  return `index-${jobId}`;
}

export function getJournalDirectoryName(jobId: string): string {
  return `journal-${jobId}`;
}

export function getIndexDirectory(regionId: string, jobId: string): FilePath {
  return `${getRegionDirectory(regionId)}/${getIndexDirectoryName(jobId)}`;
}

export function getJournalDirectory(regionId: string, jobId: string): FilePath {
  return `${getRegionDirectory(regionId)}/${getJournalDirectoryName(jobId)}`;
}
