import { createHash } from 'node:crypto';

const MULTIPLIER = 1_664_525;
const INCREMENT = 1_013_904_223;

/** Returns a number from `min` inclusive to `max` exclusive. */
export type Random = (min?: number, max?: number) => number;

/** Linear congruential generator: the same `seed` always produces the same sequence. */
export function createRandom(seed: string): Random {
  let state = createHash('sha256').update(seed).digest().readUInt32BE();
  return (min = 0, max = 1) => {
    state = (Math.imul(state, MULTIPLIER) + INCREMENT) >>> 0;
    return min + (state / 2 ** 32) * (max - min);
  };
}

export function pickItem<Item>(items: readonly [Item, ...Item[]], random: Random): Item {
  return items[Math.floor(random(0, items.length))] ?? items[0];
}
