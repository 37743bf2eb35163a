export function PersonDetailScreen() {
  return null;
}
