import {defineConfig} from '@playwright/test';

import {createPlaywrightConfig} from './e2e/support/createPlaywrightConfig';

// A project selects the variants that `capture` saves; `all` saves them all in one pass.
const REQUESTED_PROJECTS = process.argv.some(argument =>
  argument.startsWith('--project'),
);
process.env.SCREENSHOT_PROJECTS ??= REQUESTED_PROJECTS
  ? 'all,light,dark,light-small,dark-small,large-text'
  : 'all';

export default defineConfig(createPlaywrightConfig(), {
  testDir: 'e2e/screenshots',
  testMatch: '**/*.scenes.ts',
  timeout: 600_000,
  // A city's map renders in software, which can block the page for a while.
  use: {
    actionTimeout: 120_000,
    deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
  },
  projects: process.env.SCREENSHOT_PROJECTS.split(',').map(name => ({name})),
});
