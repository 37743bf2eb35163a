const REAL_DATE = Date;

/** Shifts `new Date()` while `work` runs. `work` must not wait for I/O, as `Date` is global. */
export async function runWithClockOffset<Result>(
  offsetMs: number,
  work: () => Promise<Result>,
): Promise<Result> {
  globalThis.Date = new Proxy(REAL_DATE, {
    construct: (target, args) =>
      Reflect.construct(target, args.length > 0 ? args : [REAL_DATE.now() + offsetMs]),
  });
  try {
    return await work();
  } finally {
    globalThis.Date = REAL_DATE;
  }
}
