/** A sorted copy, lowest first. Each later measure breaks the ties of the one before. */
export function sortedBy<T>(items: readonly T[], ...measures: ((item: T) => number)[]): T[] {
  return items
    .map((item) => ({ item, sizes: measures.map((measure) => measure(item)) }))
    .sort((a, b) => a.sizes.reduce((order, size, at) => order || size - (b.sizes[at] ?? 0), 0))
    .map(({ item }) => item);
}

/** The list with the item added, or without it if it was there. */
export function toggled<T>(items: readonly T[], item: T): T[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}
