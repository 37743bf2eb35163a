export function DealDetailScreen() {
  return null;
}
