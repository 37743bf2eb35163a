import { getRandomValues } from 'expo-crypto';
import { v7 as generateUuidV7 } from 'uuid';

const UUID_BYTE_COUNT = 16;

/** Returns a UUID that sorts by creation time, so that new rows share few index pages. */
export function generateId(): string {
  // Without `random`, the library reads the global `crypto`, which Hermes lacks.
  return generateUuidV7({ random: getRandomValues(new Uint8Array(UUID_BYTE_COUNT)) });
}
