import {defineConfig} from '@playwright/test';

import {createPlaywrightConfig} from './e2e/support/createPlaywrightConfig';

export default defineConfig(createPlaywrightConfig(), {
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
});
