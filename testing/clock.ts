/** The time at which screen tests start: Thursday 14 January 2027, 10:52 in London. */
export const DEFAULT_NOW = '2027-01-14T10:52:00Z';

const REAL_DATE = Date;

/** Moves `Date` to `now`, from where it keeps running. Timers stay real, so that I/O completes. */
export function setCurrentTime(now: string): void {
  const offsetMs = REAL_DATE.parse(now) - REAL_DATE.now();
  const getNow = () => REAL_DATE.now() + offsetMs;
  globalThis.Date = new Proxy(REAL_DATE, {
    construct: (target, args) => Reflect.construct(target, args.length > 0 ? args : [getNow()]),
    get: (target, property) => (property === 'now' ? getNow : Reflect.get(target, property)),
  });
}

afterEach(() => {
  globalThis.Date = REAL_DATE;
});
