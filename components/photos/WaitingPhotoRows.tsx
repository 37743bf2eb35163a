/** One row per property with photos still to upload, for the Sync screen. */
export function WaitingPhotoRows() {
  return null;
}
