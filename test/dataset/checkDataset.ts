import {startFakeServer} from '../../dev/server/startFakeServer';
import {checkEnglishRegion} from './checkEnglishRegion';
import {checkEstimate} from './checkEstimate';
import {checkLocalizedRegion} from './checkLocalizedRegion';
import {createReport} from './report';

async function checkDataset(): Promise<void> {
  const datasetDirectory = process.env.DATASET_DIRECTORY;
  const server = await startFakeServer({datasetDirectory});
  const report = createReport();
  try {
    const summaryLine = await checkEnglishRegion(server, report);
    if (server.dataset.places.some(({lang}) => lang === 'es')) {
      await checkLocalizedRegion(server, 'es', report);
    }
    await checkEstimate(server, report);
    console.log(summaryLine);
  } finally {
    await server.close();
  }
  process.exitCode = report.hasFailures() ? 1 : 0;
}

checkDataset().catch(error => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
