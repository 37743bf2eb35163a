export function FailedChangeToasts() {
  return null;
}
