import { createHash } from 'node:crypto';

/** Returns a number from `min` inclusive to `max` exclusive. */
export type Random = (min?: number, max?: number) => number;

/** Linear congruential generator: the same `seed` always produces the same sequence. */
export function createRandom(seed: string): Random {
  let state = createHash('sha256').update(seed).digest().readUInt32BE();
  return (min = 0, max = 1) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return min + (state / 2 ** 32) * (max - min);
  };
}

export function pickItem<Item>(items: readonly [Item, ...Item[]], random: Random): Item {
  return items[Math.floor(random(0, items.length))] ?? items[0];
}
