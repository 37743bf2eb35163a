import type { Locator } from '@playwright/test';

/** Drags horizontally from the centre of `target`. A negative `distance` drags to the left. */
export async function swipeHorizontally(target: Locator, distance: number) {
  const { mouse } = target.page();
  await target.hover();
  const { x, y, width, height } = (await target.boundingBox())!;
  await mouse.down();
  await mouse.move(x + width / 2 + distance, y + height / 2, { steps: 10 });
  await mouse.up();
}
