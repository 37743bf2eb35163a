/** One card per property with refused photos, for the Sync screen. */
export function FailedPhotoCards() {
  return null;
}
