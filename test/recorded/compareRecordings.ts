// Replays recorded MediaWiki requests against the fake server, loaded with the
// recorded wiki's content, and compares the replies.
import {deepStrictEqual, strictEqual} from 'node:assert';
import {
  startFakeServer,
  type FakeServer,
} from '../../dev/server/startFakeServer';
import {EXCLUSIONS, PARTIAL_COMPARISONS} from './differences';
import {clipToRadius, normalizeBody} from './normalizeBody';
import {rebuildWiki} from './rebuildWiki';
import {
  bodySchema,
  getWikiLanguage,
  loadRecordings,
  type Recording,
} from './recordings';

async function assertSameReply(
  recording: Recording,
  server: FakeServer,
): Promise<void> {
  const {name, request, status, body} = recording;
  const apiUrl = server.wikipediaApiUrl.replace(
    '{lang}',
    getWikiLanguage(recording),
  );
  const response = await fetch(`${apiUrl}?${new URLSearchParams(request)}`);
  const ignoredKeys = PARTIAL_COMPARISONS[name]?.ignoredKeys;
  const expectedBody = clipToRadius(body, Number(request.gsradius ?? Infinity));
  strictEqual(response.status, status);
  deepStrictEqual(
    normalizeBody(bodySchema.parse(await response.json()), ignoredKeys),
    normalizeBody(expectedBody, ignoredKeys),
  );
}

async function compareRecordings(directory: string | undefined): Promise<void> {
  const recordings = directory ? loadRecordings(directory) : [];
  if (recordings.length === 0) {
    throw new Error(
      `RECORDINGS_DIRECTORY must name a directory of recordings; got ${directory}`,
    );
  }
  for (const [name, {reason}] of Object.entries(EXCLUSIONS)) {
    console.log(`not compared: ${name}. ${reason}`);
  }
  for (const [name, {reason}] of Object.entries(PARTIAL_COMPARISONS)) {
    console.log(`compared in part: ${name}. ${reason}`);
  }
  const compared = recordings.filter(({name}) => !(name in EXCLUSIONS));
  const server = await startFakeServer({dataset: rebuildWiki(recordings)});
  let matchCount = 0;
  for (const recording of compared) {
    try {
      await assertSameReply(recording, server);
      matchCount += 1;
    } catch (error) {
      console.error(`MISMATCH ${recording.name}\n${error}\n`);
      process.exitCode = 1;
    }
  }
  await server.close();
  console.log(`${matchCount} of ${compared.length} recordings match`);
}

compareRecordings(process.env.RECORDINGS_DIRECTORY).catch(error => {
  console.error(String(error));
  process.exitCode = 1;
});
