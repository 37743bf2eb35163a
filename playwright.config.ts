import { execFileSync } from 'node:child_process';
import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

const chromiumPath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

const CHROMIUM_FEATURES = [
  // Chromium 156 can deadlock a page when an off-screen tile becomes visible while it is being
  // rasterised, as when a sheet opens. With an interest area of 0, it rasterises only visible tiles.
  'SmallerInterestArea:size_in_pixels/0',
  // Playwright's defaults, which a second --enable-features switch would replace.
  'CDPScreenshotNewSurface',
  'SkipListAccountsWithoutGaiaCookies',
];

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  // Each worker runs a server and two pages, which need two cores to meet the live update timeout.
  workers: availableParallelism() >= 4 ? 2 : 1,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: chromiumPath,
      args: ['--disable-gpu', '--disable-quic', `--enable-features=${CHROMIUM_FEATURES.join(',')}`],
    },
  },
});
