import {appendFileSync} from 'node:fs';

import {
  createFakeServices,
  type FakeServices,
  type FakeServicesOptions,
} from '../../../dev/fakes/createFakeServices';
import type {FetchFunction} from '../../../dev/fakes/createTransport';
import type {FakeDisk, Operation} from '../../../dev/fakes/disk/FakeDisk';
import {createSimulation} from './createSimulation';

interface CrashScenario extends Pick<FakeServicesOptions, 'server' | 'device'> {
  /** The state before the operation. Each crash point gets its own clone. */
  disk: FakeDisk;
  /** Starts the app on `fake` and performs the operation. Call `armCrash` where the crash points begin. */
  run(fake: FakeServices, armCrash: () => void): Promise<void>;
  /** Asserts on a new process that has the disk of the killed one. */
  verify(fake: FakeServices): Promise<void>;
}

/** Sends each URL once, because a sweep repeats the same requests hundreds of times. */
function createReplayingFetch(): FetchFunction {
  const replies = new Map<string, Promise<[ArrayBuffer, ResponseInit]>>();

  async function fetchReply(
    url: string,
    {headers}: RequestInit,
  ): Promise<[ArrayBuffer, ResponseInit]> {
    const response = await fetch(url, {headers});
    const init = {status: response.status, headers: response.headers};
    return [await response.arrayBuffer(), init];
  }

  return async (url, init) => {
    const reply = replies.get(url) ?? fetchReply(url, init);
    replies.set(url, reply);
    return new Response(...(await reply));
  };
}

/** Resolves to false if the scenario ends before its operation number `crashIndex`. */
async function testCrashPoint(
  {disk, server, device, run, verify}: CrashScenario,
  sendRequest: FetchFunction,
  crashIndex: number,
): Promise<boolean> {
  const fake = createFakeServices({
    server,
    device,
    disk: disk.clone(),
    ...createSimulation(sendRequest),
  });
  const operations: Operation[] = [];
  function armCrash(): void {
    fake.disk.injectFault = operation =>
      operations.push(operation) > crashIndex ? 'kill' : undefined;
  }
  await Promise.race([run(fake, armCrash), fake.whenKilled]);
  fake.disk.injectFault = null;
  const restarted = fake.restart();
  const killedOperation = operations[crashIndex];
  try {
    await verify(restarted);
  } catch (error) {
    const label = `Crash point ${crashIndex}, ${JSON.stringify(killedOperation)}`;
    throw new Error(`${label}: ${(error as Error).stack}`);
  } finally {
    restarted.kill();
  }
  return killedOperation !== undefined;
}

/**
 * Runs `scenario` once per file operation and request, killing the app there
 * with the write in flight torn, and once more without a crash. The server must
 * not change meanwhile. Resolves to the number of crash points.
 */
export async function sweepCrashPoints(
  scenario: CrashScenario,
): Promise<number> {
  const sendRequest = createReplayingFetch();
  let crashPointCount = 0;
  while (await testCrashPoint(scenario, sendRequest, crashPointCount)) {
    crashPointCount += 1;
  }
  // runFaultSuite.ts sums these lines.
  if (process.env.CRASH_POINT_LOG) {
    appendFileSync(process.env.CRASH_POINT_LOG, `${crashPointCount}\n`);
  }
  return crashPointCount;
}
