import { createHash } from 'node:crypto';

export type SeededRandom = ReturnType<typeof seededRandom>;

/** The same seed gives the same choices, on any machine. */
export function seededRandom(seed: number | string) {
  let drawn = 0;
  const fraction = () =>
    createHash('md5').update(`${seed}/${drawn++}`).digest().readUInt32BE() / 2 ** 32;
  const between = (least: number, most: number) =>
    least + Math.floor(fraction() * (most - least + 1));

  return {
    fraction,
    /** A whole number, both ends included. */
    between,
    chance: (probability: number) => fraction() < probability,
    pick: <T>(choices: readonly T[]) => choices[between(0, choices.length - 1)] as T,
    shuffle: <T>(items: readonly T[]) =>
      items
        .map((item) => ({ item, place: fraction() }))
        .sort((a, b) => a.place - b.place)
        .map(({ item }) => item),
  };
}
