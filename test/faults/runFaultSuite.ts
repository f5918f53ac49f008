import {spawnSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {SEED} from './support/seed';

const MIN_CRASH_POINT_COUNT = 500;

const logDirectory = mkdtempSync(join(tmpdir(), 'wayside-faults-'));
const logPath = join(logDirectory, 'crash-points.log');
writeFileSync(logPath, '');

// The suite renders nothing, so the Android project would run the same code again.
const {status} = spawnSync(
  process.execPath,
  [
    require.resolve('jest/bin/jest'),
    'test/faults',
    '--selectProjects=ios',
    ...process.argv.slice(2),
  ],
  {stdio: 'inherit', env: {...process.env, CRASH_POINT_LOG: logPath}},
);
const crashPointCount = readFileSync(logPath, 'utf8')
  .split('\n')
  .reduce((total, line) => total + Number(line), 0);
rmSync(logDirectory, {recursive: true});

if (status !== 0) {
  console.log(`failed; ${crashPointCount} crash points passed (seed ${SEED})`);
  process.exitCode = 1;
} else if (crashPointCount < MIN_CRASH_POINT_COUNT) {
  console.log(
    `failed; ${crashPointCount} crash points, expected at least ${MIN_CRASH_POINT_COUNT}`,
  );
  process.exitCode = 1;
} else {
  console.log(`${crashPointCount} crash points, nothing lost (seed ${SEED})`);
}
