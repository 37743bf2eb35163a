import { createHash } from 'node:crypto';

export type Random = ReturnType<typeof createRandom>;

/** A linear congruential generator. Equal `seed` texts give equal sequences. */
export function createRandom(seed: string) {
  let state = createHash('sha256').update(seed).digest().readUInt32BE();

  function drawFraction(): number {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  }

  const drawInteger = (upperBound: number) => Math.floor(drawFraction() * upperBound);
  return {
    drawInteger,
    drawBoolean: (probability: number) => drawFraction() < probability,
    drawItem: <Item>(items: readonly Item[]) => items[drawInteger(items.length)],
  };
}
