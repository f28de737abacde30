/**
 * A lineup lists the player in each seat: four seats for each doubles court, two for a singles
 * court, and then the bench.
 */
export interface Layout {
  doubles: number;
  singles: number;
}

/** The seats of `a` and `b`, who play against `c` and `d`. A singles player's seat stands twice. */
export type Court = [a: number, b: number, c: number, d: number];

export const seatsIn = ({ doubles, singles }: Layout) => 4 * doubles + 2 * singles;

export const courtsIn = ({ doubles, singles }: Layout) =>
  Array.from({ length: doubles + singles }, (_, court): Court => {
    const first = 4 * court;
    return court < doubles
      ? [first, first + 1, first + 2, first + 3]
      : [first, first, first + 1, first + 1];
  });

/** Every way to fill the courts, from the most players to the fewest. */
export function* layoutsFor(players: number, courts: number, singles: boolean): Generator<Layout> {
  for (let doubles = Math.min(courts, Math.floor(players / 4)); doubles >= 0; doubles--) {
    if (singles && doubles < courts && players >= 4 * doubles + 2) yield { doubles, singles: 1 };
    if (doubles > 0) yield { doubles, singles: 0 };
  }
}
