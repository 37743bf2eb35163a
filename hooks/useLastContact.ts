/** Returns text such as "Last contact today", or null if there has been none. */
export function useLastContactText(_personId: string | null): string | null {
  return null;
}
