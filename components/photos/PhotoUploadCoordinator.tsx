export function PhotoUploadCoordinator() {
  return null;
}
