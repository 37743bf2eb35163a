import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '*.screens.ts',
  outputDir: '../../test-results',
  timeout: 900_000,
});
