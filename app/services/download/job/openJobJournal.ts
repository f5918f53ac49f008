import type * as z from 'zod';

import type {Services} from '../../Services';
import {openJournal, type Journal} from '../../storage/journal';
import {getJournalDirectory} from '../../storage/paths';

export interface JournalOwner {
  services: Services;
  region: {id: string};
  job: {id: string};
}

export function openJobJournal<Entry>(
  {services, region, job}: JournalOwner,
  stepName: string,
  schema: z.ZodType<Entry>,
): Promise<Journal<Entry>> {
  const directory = getJournalDirectory(region.id, job.id);
  return openJournal(services, `${directory}/${stepName}`, schema);
}
