import path from 'node:path';

import { SERVER_DIRECTORY } from '@/testing/realServer';

import { expect } from './fixtures';
import type { Phone } from './Phone';

const PHOTO_PATHS = ['cottage-1.jpg', 'georgian-1.jpg', 'victorian-1.jpg'].map((fileName) =>
  path.join(SERVER_DIRECTORY, 'dev', 'demo', 'houses', fileName),
);

/** Starts on the detail screen of a property without photos. */
export async function addThreePhotos(phone: Phone) {
  await phone.pressButton('Add photo');
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.pressButton('Choose from gallery');
  await (await fileChooser).setFiles(PHOTO_PATHS);
  await expect(phone.getText('1 of 3')).toBeVisible();
}
