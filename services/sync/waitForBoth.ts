/** Unlike `Promise.all`, it rejects only once both have ended, so no work outlasts a failed sync. */
export async function waitForBoth<First, Second>(
  first: First | Promise<First>,
  second: Second | Promise<Second>,
): Promise<[First, Second]> {
  await Promise.allSettled([first, second]);
  return Promise.all([first, second]);
}
