export function CallLogPrompt() {
  return null;
}
