/** Random choices that come out the same for the same seed. */
export function diceFor(...seed: (string | number)[]) {
  // FNV-1a turns the seed into a number, and SplitMix32 draws from it.
  let state = 0x811c9dc5;
  for (const letter of seed.join('/')) state = Math.imul(state ^ letter.charCodeAt(0), 0x01000193);

  function fraction(): number {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
    return ((bits ^ (bits >>> 15)) >>> 0) / 2 ** 32;
  }
  const between = (low: number, high: number) => low + fraction() * (high - low);
  /** Both ends can come up. */
  const whole = (low: number, high: number) => Math.floor(between(low, high + 1));

  return {
    between,
    whole,
    chance: (likelihood: number) => fraction() < likelihood,
    pick: <T>(items: readonly T[]) => cycle(items, whole(0, items.length - 1)),
  };
}

export type Dice = ReturnType<typeof diceFor>;

/** The item at this index, going round the list as often as it takes. */
export function cycle<T>(items: readonly T[], index: number): T {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('There is nothing to choose from');
  return item;
}
