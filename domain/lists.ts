export const unique = <Item>(items: readonly Item[]): Item[] => [...new Set(items)];

export const sum = (numbers: readonly number[]): number => numbers.reduce((a, b) => a + b, 0);

export const range = (length: number): number[] => Array.from({ length }, (_, index) => index);

export const chunked = <Item>(items: readonly Item[], size: number): Item[][] =>
  range(Math.ceil(items.length / size)).map((n) => items.slice(n * size, (n + 1) * size));

/** Groups keep the order in which their first item came. */
export function grouped<Item, Key>(
  items: readonly Item[],
  keyFor: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyFor(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** The list without the item if it was there, and with it otherwise. */
export const toggled = <Item>(items: readonly Item[], item: Item): Item[] =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
