export function groupBy<T, K>(items: Iterable<T>, keyOf: (item: T) => K): Map<K, [T, ...T[]]> {
  const groups = new Map<K, [T, ...T[]]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** The first item of each key, in order. Stops reading at `limit` results. */
export function distinctBy<T>(items: Iterable<T>, keyOf: (item: T) => string, limit = Infinity) {
  const found = new Map<string, T>();
  for (const item of items) {
    if (found.size >= limit) break;
    const key = keyOf(item);
    if (!found.has(key)) found.set(key, item);
  }
  return [...found.values()];
}

export const chunk = <T>(items: readonly T[], size: number): T[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );

export const toggle = <T>(items: readonly T[], item: T): T[] =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item];

export const findById = <T extends { id: string }>(items: readonly T[], id: string | undefined) =>
  items.find((item) => item.id === id);

/** Remembers a result for as long as its argument lives. The argument must never be mutated. */
export function memoize<A extends object, R>(compute: (argument: A) => R): (argument: A) => R {
  const results = new WeakMap<A, R>();
  return (argument) => {
    if (!results.has(argument)) results.set(argument, compute(argument));
    return results.get(argument) as R;
  };
}

/** Orders days, instants and ids, whose plain character order is their order. */
export const ascending = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);
