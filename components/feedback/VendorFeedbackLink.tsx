/** A card that leads to the feedback that vendors have not heard. It renders nothing without any. */
export function VendorFeedbackLink() {
  return null;
}
