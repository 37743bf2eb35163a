export function PropertyDetailScreen() {
  return null;
}
