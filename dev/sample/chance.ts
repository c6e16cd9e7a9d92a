import { uniformInt } from "pure-rand/distribution/uniformInt";
import { mersenne } from "pure-rand/generator/mersenne";

/** Seeded, so that one seed always gives one diary. */
export function createChance(seed: number) {
  const generator = mersenne(seed);
  const between = (min: number, max: number) => uniformInt(generator, min, max);
  return {
    between,
    oneIn: (count: number) => between(1, count) === 1,
    pick: <T>(items: readonly T[]) => items[between(0, items.length - 1)] as T,
    id: () =>
      "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, () => between(0, 15).toString(16)),
  };
}

export type Chance = ReturnType<typeof createChance>;
