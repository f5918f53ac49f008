import type {PlaywrightTestConfig} from '@playwright/test';
import {existsSync} from 'node:fs';
import path from 'node:path';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function findChromium(): string {
  const pathCandidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory =>
      CHROMIUM_NAMES.map(name => path.join(directory, name)),
    );
  const executablePath =
    process.env.CHROMIUM_PATH ||
    [...pathCandidates, ...MACOS_PATHS].find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH');
  }
  return executablePath;
}

/** The settings that the end-to-end tests and the screenshots share. */
export function createPlaywrightConfig(): PlaywrightTestConfig {
  // Workers inherit it. Playwright empties its output directory, so concurrent runs need their own.
  process.env.E2E_RUN_ID ??= String(process.pid);
  return {
    globalSetup: require.resolve('./servePreview'),
    outputDir: path.join('test-results', process.env.E2E_RUN_ID),
    reporter: 'list',
    fullyParallel: true,
    forbidOnly: true,
    // The map renders in software, so the timeouts allow for a slow machine.
    timeout: 180_000,
    expect: {timeout: 30_000},
    use: {
      actionTimeout: 30_000,
      viewport: {width: 390, height: 844},
      hasTouch: true,
      locale: 'en-GB',
      timezoneId: 'Europe/London',
      screenshot: 'only-on-failure',
      launchOptions: {
        executablePath: findChromium(),
        args: [
          '--disable-quic',
          '--enable-unsafe-swiftshader',
          '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
        ],
      },
    },
  };
}
