import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { listSeriousViolations, listSmallTargets } from '../support/accessibility';
import type { Phone } from '../support/Phone';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', '..', 'screenshots');
const MAX_CAPTURE_ATTEMPTS = 6;
const IDLE_FRAME_COUNT = 6;

const SMALL_PHONE = { width: 320, height: 568 };
const STANDARD_PHONE = { width: 390, height: 844 };

/** The last variant is the state in which a test continues. */
const VARIANTS = [
  { colorScheme: 'light', viewport: SMALL_PHONE },
  { colorScheme: 'dark', viewport: SMALL_PHONE },
  { colorScheme: 'dark', viewport: STANDARD_PHONE },
  { colorScheme: 'light', viewport: STANDARD_PHONE },
] as const;

/** Runs in the page. A resize starts a chain of `onLayout` renders, each a frame or more apart. */
async function waitForIdleDom(idleFrameCount: number): Promise<void> {
  let remainingFrameCount = idleFrameCount;
  const observer = new MutationObserver(() => (remainingFrameCount = idleFrameCount));
  observer.observe(document.body, { attributes: true, childList: true, subtree: true });
  while (remainingFrameCount-- > 0) {
    await new Promise(requestAnimationFrame);
  }
  observer.disconnect();
}

/** Repeats until two captures are equal, so that images have loaded. */
async function takeStableScreenshot(page: Page): Promise<Buffer> {
  await page.evaluate(waitForIdleDom, IDLE_FRAME_COUNT);
  let screenshot = await page.screenshot();
  for (let attempt = 1; attempt < MAX_CAPTURE_ATTEMPTS; attempt++) {
    const previousScreenshot = screenshot;
    screenshot = await page.screenshot();
    if (screenshot.equals(previousScreenshot)) {
      break;
    }
  }
  return screenshot;
}

/**
 * Saves `screenshots/<name>.<scheme>-<width>.png` for each variant. The test fails for a serious
 * axe finding in either scheme, or for a touch target under 44 points.
 */
export async function captureScreen({ page }: Phone, name: string): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });

  for (const { colorScheme, viewport } of VARIANTS) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    const filePath = path.join(OUTPUT_DIRECTORY, `${name}.${colorScheme}-${viewport.width}.png`);
    await writeFile(filePath, await takeStableScreenshot(page));

    if (viewport === STANDARD_PHONE) {
      expect.soft(await listSeriousViolations(page), `${name}, ${colorScheme}`).toEqual([]);
    }
  }
  expect.soft(await listSmallTargets(page), name).toEqual([]);
}
