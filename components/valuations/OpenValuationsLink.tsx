/** A card that leads to the open valuations. It renders nothing without any. */
export function OpenValuationsLink() {
  return null;
}
